import { View } from 'react-native';

import { estimateTextWidth } from '@/components/tv/text-fit';
import { createTvStyles } from '@/components/tv/tv-canvas';
import { useContentSize } from '@/components/tv/tv-screen';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { useLocale } from '@/i18n';

import type { QueuedAnnouncement } from './announcement-queue';

const TEXT_SIZE = 38;
const STACKED_TEXT_SIZE = 28;
const MAX_TITLE_WIDTH = 420;
/** In canvas pixels: the margins, the label and the count; and the icon and the gaps of one call. */
const LINE_OVERHEAD_WIDTH = 400;
const CALL_OVERHEAD_WIDTH = 110;

/** Excludes the name, which is the only text that may be truncated. */
function estimateMinCallWidth({ ticketCode, servicePointLabel }: QueuedAnnouncement): number {
  return CALL_OVERHEAD_WIDTH + estimateTextWidth(ticketCode + servicePointLabel, TEXT_SIZE);
}

function estimateCallWidth(announcement: QueuedAnnouncement): number {
  const titleWidth = announcement.isByCode ? 0 : estimateTextWidth(announcement.title, TEXT_SIZE);
  return estimateMinCallWidth(announcement) + Math.min(MAX_TITLE_WIDTH, titleWidth);
}

/** Returns how many of `announcements` fit a line of `width`, and at least 1. */
function countVisibleCalls(announcements: QueuedAnnouncement[], width: number): number {
  let freeWidth = width;
  for (const [index, announcement] of announcements.entries()) {
    freeWidth -= estimateCallWidth(announcement);
    if (freeWidth < 0) return Math.max(1, index);
  }
  return announcements.length;
}

function NextLabel() {
  const { t } = useLocale();
  return (
    <TvText size={28} weight="extrabold" color="textSecondary" isLabel>
      {t('display.next')}
    </TvText>
  );
}

function HiddenCount({ count, size }: { count: number; size: number }) {
  if (count === 0) return null;
  return <TvText size={size} weight="extrabold" color="accent">{`+${count}`}</TvText>;
}

function RoomLabel({ label, size }: { label: string; size: number }) {
  const styles = useStyles();
  return (
    <View style={styles.room}>
      <TvIcon name="location-sharp" size={size} color="textSecondary" />
      <TvText size={size} weight="semibold" color="textSecondary" style={styles.roomText}>
        {label}
      </TvText>
    </View>
  );
}

/** One call with its room on a second line, for a window in which the code and the room exceed one line. */
function StackedCall({ announcement, hiddenCount }: { announcement: QueuedAnnouncement; hiddenCount: number }) {
  const styles = useStyles();
  return (
    <View testID="pending-calls" style={styles.stack}>
      <View style={styles.line}>
        <NextLabel />
        <TvText size={STACKED_TEXT_SIZE} weight="extrabold">
          {announcement.ticketCode}
        </TvText>
        <HiddenCount count={hiddenCount} size={STACKED_TEXT_SIZE} />
      </View>
      <RoomLabel label={announcement.servicePointLabel} size={STACKED_TEXT_SIZE} />
    </View>
  );
}

/** The calls that play after the current one: as many as fit one line, then the count of the rest. */
export function PendingCalls({ announcements }: { announcements: QueuedAnnouncement[] }) {
  const lineWidth = useContentSize().width - LINE_OVERHEAD_WIDTH;
  const styles = useStyles();
  const [nextAnnouncement] = announcements;
  if (!nextAnnouncement) return null;
  if (estimateMinCallWidth(nextAnnouncement) > lineWidth) {
    return <StackedCall announcement={nextAnnouncement} hiddenCount={announcements.length - 1} />;
  }

  const visibleCount = countVisibleCalls(announcements, lineWidth);
  return (
    <View testID="pending-calls" style={styles.line}>
      <NextLabel />
      {announcements.slice(0, visibleCount).map(({ id, ticketCode, title, servicePointLabel, isByCode }) => (
        <View key={id} style={styles.call}>
          <TvText size={TEXT_SIZE} weight="extrabold">
            {ticketCode}
          </TvText>
          {!isByCode && (
            <TvText size={TEXT_SIZE} weight="extrabold" numberOfLines={1} style={styles.title}>
              {title}
            </TvText>
          )}
          <RoomLabel label={servicePointLabel} size={TEXT_SIZE} />
        </View>
      ))}
      <HiddenCount count={announcements.length - visibleCount} size={TEXT_SIZE} />
    </View>
  );
}

const useStyles = createTvStyles({
  stack: { alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 32 },
  call: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flexShrink: 1, maxWidth: MAX_TITLE_WIDTH },
  room: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  roomText: { flexShrink: 1 },
});
