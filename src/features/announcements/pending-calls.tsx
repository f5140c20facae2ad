import { View } from 'react-native';

import { estimateTextWidth } from '@/components/tv/text-fit';
import { createTvStyles } from '@/components/tv/tv-canvas';
import { useContentSize } from '@/components/tv/tv-screen';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { useLocale } from '@/i18n';

import type { QueuedAnnouncement } from './announcement-queue';

const TEXT_SIZE = 38;
const NARROW_TEXT_SIZE = 28;
const MAX_TITLE_WIDTH = 420;
/** In canvas pixels: the margins, the label and the count; and the icon and the gaps of one call. */
const LINE_OVERHEAD_WIDTH = 340;
const CALL_OVERHEAD_WIDTH = 110;

function estimateCallWidth({ ticketCode, title, servicePointLabel, isByCode }: QueuedAnnouncement): number {
  const titleWidth = isByCode ? 0 : Math.min(MAX_TITLE_WIDTH, estimateTextWidth(title, TEXT_SIZE));
  return CALL_OVERHEAD_WIDTH + titleWidth + estimateTextWidth(ticketCode + servicePointLabel, TEXT_SIZE);
}

/** Returns how many of `announcements` fit a line of `width`, and at least 1. */
function countVisibleCalls(announcements: QueuedAnnouncement[], width: number): number {
  let freeWidth = width - LINE_OVERHEAD_WIDTH;
  for (const [index, announcement] of announcements.entries()) {
    freeWidth -= estimateCallWidth(announcement);
    if (freeWidth < 0) return Math.max(1, index);
  }
  return announcements.length;
}

/** The calls that play after the current one: as many as fit one line, then the count of the rest. */
export function PendingCalls({ announcements }: { announcements: QueuedAnnouncement[] }) {
  const { t } = useLocale();
  const { width, isNarrow } = useContentSize();
  const styles = useStyles();
  if (announcements.length === 0) return null;
  const visibleCount = countVisibleCalls(announcements, width);
  const hiddenCount = announcements.length - visibleCount;
  const size = isNarrow ? NARROW_TEXT_SIZE : TEXT_SIZE;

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
            <TvText size={size} weight="extrabold" numberOfLines={1} style={styles.title}>
              {title}
            </TvText>
          )}
          <TvIcon name="location-sharp" size={size} color="textSecondary" />
          <TvText size={size} weight="semibold" color="textSecondary" numberOfLines={1} style={styles.room}>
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
  // The name is truncated before the room.
  title: { flexShrink: 100, maxWidth: MAX_TITLE_WIDTH },
  room: { flexShrink: 1 },
});
