import { View } from 'react-native';

import { createTvStyles } from '@/components/tv/tv-canvas';
import { useContentSize } from '@/components/tv/tv-screen';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { useLocale } from '@/i18n';

import type { QueuedAnnouncement } from './announcement-queue';

/** The canvas pixels that one pending call needs to stay readable. */
const MIN_CALL_WIDTH = 700;

/** The calls that play after the current one: as many as fit one line, then their count. */
export function PendingCalls({ announcements }: { announcements: QueuedAnnouncement[] }) {
  const { t } = useLocale();
  const { width, isNarrow } = useContentSize();
  const styles = useStyles();
  if (announcements.length === 0) return null;
  const visibleCount = Math.max(1, Math.floor(width / MIN_CALL_WIDTH));
  const hiddenCount = announcements.length - visibleCount;
  const size = isNarrow ? 28 : 38;

  return (
    <View testID="pending-calls" style={styles.line}>
      <TvText size={28} weight="extrabold" color="textSecondary" isLabel>
        {t('display.next')}
      </TvText>
      {announcements.slice(0, visibleCount).map(({ id, ticketCode, title, servicePointLabel, isByCode }) => (
        <View key={id} style={styles.call}>
          <TvText size={size} weight="extrabold">
            {ticketCode}
          </TvText>
          {!isByCode && !isNarrow && (
            <TvText size={size} weight="extrabold" numberOfLines={1} style={styles.text}>
              {title}
            </TvText>
          )}
          <TvIcon name="location-sharp" size={size} color="textSecondary" />
          <TvText size={size} weight="semibold" color="textSecondary" numberOfLines={1} style={styles.text}>
            {servicePointLabel}
          </TvText>
        </View>
      ))}
      {hiddenCount > 0 && <TvText size={size} weight="extrabold" color="accent">{`+${hiddenCount}`}</TvText>}
    </View>
  );
}

const useStyles = createTvStyles({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 32 },
  call: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flexShrink: 1, maxWidth: 360 },
});
