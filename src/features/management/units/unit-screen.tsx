import { useRouter } from 'expo-router';

import { ListGroup, ListRow, Section } from '@/components/list';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { useLocale } from '@/i18n';

import { ManageScreen, MissingDataScreen } from '../shared/manage-screen';
import { useRouteUnit } from '../shared/use-route-unit';
import { formatTimezone } from './timezones';

export function UnitScreen() {
  const { t } = useLocale();
  const router = useRouter();
  const source = useRouteUnit();
  if (!source.data) return <MissingDataScreen title={t('management.unit.title')} source={source} />;

  const { unit, settings, servicePoints } = source.data;
  const activeCount = servicePoints.filter(({ active }) => active).length;
  return (
    <ManageScreen title={unit.name}>
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={t('management.unit.details')}
          subtitle={[unit.city, formatTimezone(unit.timezone)].filter(Boolean).join(' · ')}
          onPress={() => router.navigate(`/manage/units/${unit.id}/details`)}
        />
        <ListRow
          icon="grid-outline"
          title={t('management.rooms.title')}
          value={String(activeCount)}
          onPress={() => router.navigate(`/manage/units/${unit.id}/rooms`)}
        />
      </ListGroup>
      <Section title={t('management.unit.tvSection')} note={t('management.unit.tvNote')}>
        <ListGroup>
          <ListRow
            icon="megaphone-outline"
            title={t('management.calls.title')}
            subtitle={`${t(`management.calls.modes.${settings.call_mode}`)} · ${LANGUAGE_NAMES[settings.language]}`}
            onPress={() => router.navigate(`/manage/units/${unit.id}/calls`)}
          />
          <ListRow
            icon="tv-outline"
            title={t('management.screen.title')}
            subtitle={t('management.screen.summary')}
            onPress={() => router.navigate(`/manage/units/${unit.id}/screen`)}
          />
        </ListGroup>
      </Section>
    </ManageScreen>
  );
}
