import { View } from 'react-native';

import { createTvStyles } from '@/components/tv/tv-canvas';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { useScreenReaderAnnouncement } from '@/components/tv/use-screen-reader-announcement';
import { useLocale } from '@/i18n';
import { colors, tvRadii } from '@/theme';
import { formatClockTime } from '@/time-format';

import { useDisplayState, useUnitTimezone } from '../display-context';
import { BANNER_HEIGHT } from './board-layout';

export function OfflineBanner() {
  const { t } = useLocale();
  const styles = useStyles();
  const timezone = useUnitTimezone();
  const lastUpdatedAtMs = useDisplayState((state) => state.lastUpdatedAtMs);
  useScreenReaderAnnouncement(t('display.offline'));
  return (
    <View role="alert" style={styles.banner}>
      <TvIcon name="cloud-offline-outline" size={44} color="error" />
      <View style={styles.texts}>
        <TvText size={36} weight="semibold" style={styles.title}>
          {t('display.offline')}
        </TvText>
        {lastUpdatedAtMs !== null && (
          <TvText size={28}>{t('display.updatedAt', { time: formatClockTime(lastUpdatedAtMs, timezone) })}</TvText>
        )}
      </View>
    </View>
  );
}

const useStyles = createTvStyles({
  banner: {
    minHeight: BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: 30,
    paddingVertical: 12,
    borderRadius: tvRadii.card,
    backgroundColor: colors.errorSurface,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 20,
  },
  title: { flexShrink: 1 },
});
