import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createTvStyles } from '@/components/tv/tv-canvas';
import { TvFittedText } from '@/components/tv/tv-fitted-text';
import { TvText } from '@/components/tv/tv-text';
import { buildAnnouncement, SAMPLE_CALLS } from '@/domain/announcement';
import type { UnitSettings } from '@/domain/documents';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { resolveTemplate } from '@/domain/phrase-template';
import { RoomBadge } from '@/features/announcements/room-badge';
import { useLocale } from '@/i18n';
import { colors, tvRadii } from '@/theme';

import { useDeviceConfig } from './device-config-store';

const PADDING = 32;
const RIGHT_TO_LEFT_MARK = '\u200f';

function SettingsCard({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <TvText role="heading" size={26} weight="extrabold" color="textSecondary" isLabel>
        {title}
      </TvText>
      {children}
    </View>
  );
}

/** A sample call under the current name privacy. `width` is the card's, in canvas pixels. */
export function CallPreviewCard({ settings, width }: { settings: UnitSettings; width: number }) {
  const { t } = useLocale();
  const styles = useStyles();
  const privacy = useDeviceConfig((config) => config.privacy);
  const { title, servicePointLabel } = buildAnnouncement(SAMPLE_CALLS[settings.language], settings, privacy);
  const maxVisibility = settings.max_name_visibility;
  const sampleWidth = width - 4 * PADDING;
  return (
    <SettingsCard title={t('settings.preview.title')}>
      <View style={styles.sample}>
        <TvFittedText
          testID="sample-title"
          box={{ width: sampleWidth, height: 110, maxSize: 80 }}
          weight="extrabold"
          isCentered
        >
          {title}
        </TvFittedText>
        <RoomBadge label={servicePointLabel} width={Math.min(400, sampleWidth)} height={68} />
      </View>
      <TvText size={27} color="textSecondary">
        {maxVisibility === 'full'
          ? t('settings.preview.note')
          : t('settings.preview.limitNote', { limit: t(`common.privacy.${maxVisibility}`) })}
      </TvText>
    </SettingsCard>
  );
}

function DashboardValue({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <TvText size={26} color="textSecondary">
        {label}
      </TvText>
      <TvText size={30} weight="semibold" numberOfLines={3}>
        {value}
      </TvText>
    </View>
  );
}

/** The unit's settings, which only an admin can change. */
export function DashboardCard({ settings }: { settings: UnitSettings }) {
  const { t, direction } = useLocale();
  // A template that starts with a Latin placeholder would otherwise be laid out left to right.
  const directionMark = direction === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
  const engine = t(`settings.dashboard.${settings.tts_engine}`);
  return (
    <SettingsCard title={t('settings.dashboard.title')}>
      <DashboardValue
        label={t('settings.dashboard.engine')}
        value={`${engine} · ${LANGUAGE_NAMES[settings.language]}`}
      />
      <DashboardValue
        label={t('settings.dashboard.template')}
        value={directionMark + resolveTemplate(settings.phrase_template, settings.language)}
      />
      <DashboardValue label={t('settings.dashboard.callMode')} value={t(`settings.dashboard.${settings.call_mode}`)} />
    </SettingsCard>
  );
}

const useStyles = createTvStyles({
  card: { flexGrow: 1, gap: 16, padding: PADDING, borderRadius: tvRadii.card, backgroundColor: colors.surface },
  sample: {
    flexGrow: 1,
    minHeight: 210,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: tvRadii.card,
    backgroundColor: colors.background,
  },
});
