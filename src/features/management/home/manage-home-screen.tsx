import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ListGroup, ListRow, Section } from '@/components/list';
import { TabScreen } from '@/components/screen';
import { isPairedDisplay } from '@/domain/paired-display';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { listDisplays } from '../displays/list-displays';
import { formatRetention } from '../privacy/format-retention';
import { MissingDataState } from '../shared/manage-screen';
import { OfflineBanner } from '../shared/offline-banner';
import { sortByLabel } from '../shared/sort-by-label';
import { combineLiveData, useOrganisation, useOrganisationQuery } from '../shared/use-organisation-data';
import { OrganisationNameSheet } from './organisation-name-sheet';
import { SetupChecklist } from './setup-checklist';

function useHomeData() {
  return combineLiveData({
    organisation: useOrganisation(),
    units: useOrganisationQuery('units'),
    servicePoints: useOrganisationQuery('servicePoints'),
    queueStates: useOrganisationQuery('queueStates'),
    staffUsers: useOrganisationQuery('staffUsers'),
    heartbeats: useOrganisationQuery('displayHeartbeats'),
  });
}

type HomeData = NonNullable<ReturnType<typeof useHomeData>['data']>;

function HomeSections({ organisation, units, servicePoints, queueStates, staffUsers, heartbeats }: HomeData) {
  const { t } = useLocale();
  const router = useRouter();
  const [isRenaming, setIsRenaming] = useState(false);
  const sortedUnits = sortByLabel(units, (unit) => unit.name);
  const displayCount = listDisplays(staffUsers, heartbeats).length;
  const memberCount = staffUsers.filter((staffUser) => !isPairedDisplay(staffUser)).length;
  return (
    <>
      <OfflineBanner />
      <SetupChecklist
        units={sortedUnits}
        servicePoints={servicePoints}
        queueStates={queueStates}
        displayCount={displayCount}
      />
      {units.length > 0 && (
        <Section title={t('management.unit.section')}>
          <ListGroup>
            {sortedUnits.map(({ id, name, city }) => (
              <ListRow
                key={id}
                icon="business-outline"
                title={name}
                subtitle={city}
                onPress={() => router.navigate(`/manage/units/${id}`)}
              />
            ))}
            <ListRow icon="add" title={t('management.unit.add')} onPress={() => router.navigate('/manage/units/new')} />
          </ListGroup>
        </Section>
      )}
      <Section title={t('management.organisation.section')}>
        <ListGroup>
          <ListRow
            icon="tv-outline"
            title={t('management.tvs.title')}
            value={String(displayCount)}
            onPress={() => router.navigate('/manage/tvs')}
          />
          <ListRow
            icon="people-outline"
            title={t('management.team.title')}
            value={String(memberCount)}
            onPress={() => router.navigate('/manage/team')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('management.privacy.title')}
            subtitle={formatRetention(organisation.name_retention_days, t)}
            onPress={() => router.navigate('/manage/privacy')}
          />
          <ListRow
            icon="create-outline"
            title={t('management.organisation.name')}
            subtitle={organisation.name}
            onPress={() => setIsRenaming(true)}
          />
        </ListGroup>
      </Section>
      {isRenaming && <OrganisationNameSheet name={organisation.name} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

export function ManageHomeScreen() {
  const { t } = useLocale();
  const source = useHomeData();
  const subtitle = source.data && (
    <AppText variant="caption" numberOfLines={1}>
      {source.data.organisation.name}
    </AppText>
  );
  return (
    <TabScreen isNarrow title={t('common.tabs.manage')} subtitle={subtitle}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {source.data ? <HomeSections {...source.data} /> : <MissingDataState source={source} />}
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
