import { View } from 'react-native';

import { estimateTextWidth, fitLineFontSize } from '@/components/tv/text-fit';
import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvFittedText } from '@/components/tv/tv-fitted-text';
import { TvText } from '@/components/tv/tv-text';
import { useLocale } from '@/i18n';
import { colors, tvRadii } from '@/theme';
import { formatClockTime } from '@/time-format';

import { useBoardState, useUnitTimezone } from '../display-context';
import type { RecentCall } from '../runtime/unit-data';
import { BoardColumn, EmptyColumn } from './board-column';
import { CARD_GAP, type RecentLayout } from './board-layout';
import { getLargeCodeSize, LargeCode } from './large-code';
import { LatestCallCard } from './latest-call-card';

const PADDING = 30;
const GAP = 20;
const TIME_WIDTH = 84;
const MIN_CODE_WIDTH = 92;
const MIN_NAME_WIDTH = 90;
const MIN_LARGE_ROOM_WIDTH = 220;
const MIN_ROOM_SIZE = 26;
const DIVIDER_WIDTH = 2;

interface EarlierCallProps {
  call: RecentCall;
  /** The row's size, in canvas pixels. */
  width: number;
  height: number;
}

/** The name gets the width that the code and the room leave. A room too long for one line wraps. */
function StandardEarlierCall({ call, width, height }: EarlierCallProps) {
  const styles = useStyles();
  const timezone = useUnitTimezone();
  const codeSize = fitLineFontSize(call.ticket_code, width * 0.3, Math.min(42, height * 0.58));
  const textSize = Math.min(34, height * 0.52);
  const codeWidth = Math.max(MIN_CODE_WIDTH, estimateTextWidth(call.ticket_code, codeSize));
  const freeWidth = width - codeWidth - TIME_WIDTH - 2 * GAP;
  const roomSize = Math.max(MIN_ROOM_SIZE, fitLineFontSize(call.service_point_label, freeWidth, textSize));
  const roomWidth = estimateTextWidth(call.service_point_label, roomSize);
  const twoLineHeightRatio = Math.min(1.2, (height - DIVIDER_WIDTH) / (2 * roomSize));
  const hasNameCell = freeWidth - GAP - roomWidth >= MIN_NAME_WIDTH;
  return (
    <>
      <TvText size={codeSize} weight="extrabold" style={styles.code}>
        {call.ticket_code}
      </TvText>
      <View style={[styles.details, hasNameCell && styles.detailsWithName]}>
        {hasNameCell && (
          <TvText size={textSize} weight="semibold" color="textSecondary" numberOfLines={1} style={styles.shrinking}>
            {call.customer_name}
          </TvText>
        )}
        <TvText
          size={roomSize}
          lineHeightRatio={roomWidth > freeWidth ? twoLineHeightRatio : undefined}
          weight="extrabold"
          style={hasNameCell ? styles.fixed : styles.shrinking}
        >
          {call.service_point_label}
        </TvText>
      </View>
      <TvText size={28} color="textSecondary">
        {formatClockTime(call.created_at, timezone)}
      </TvText>
    </>
  );
}

function LargeEarlierCall({ call, width, height }: EarlierCallProps) {
  const maxCodeWidth = width - GAP - MIN_LARGE_ROOM_WIDTH;
  const codeSize = getLargeCodeSize(call.ticket_code, maxCodeWidth);
  const roomWidth = Math.max(MIN_LARGE_ROOM_WIDTH, width - GAP - estimateTextWidth(call.ticket_code, codeSize));
  return (
    <>
      <LargeCode code={call.ticket_code} width={maxCodeWidth} />
      <TvFittedText box={{ width: roomWidth, height: height - 12, maxSize: 72 }} weight="extrabold">
        {call.service_point_label}
      </TvFittedText>
    </>
  );
}

export function RecentColumn({ layout, isLargeText }: { layout: RecentLayout; isLargeText: boolean }) {
  const { t } = useLocale();
  const { scale } = useTvCanvas();
  const styles = useStyles();
  const [latestCall, ...olderCalls] = useBoardState((state) => state.recentCalls);
  const earlierCalls = olderCalls.slice(0, layout.earlierCallLimit);
  const EarlierCall = isLargeText ? LargeEarlierCall : StandardEarlierCall;

  return (
    <BoardColumn title={t('display.recentServices')} width={layout.width}>
      {latestCall ? (
        <LatestCallCard
          call={latestCall}
          width={layout.width}
          height={layout.latestCallHeight}
          isLargeText={isLargeText}
        />
      ) : (
        <EmptyColumn
          icon="megaphone-outline"
          title={t('display.emptyCalls.title')}
          message={t('display.emptyCalls.message')}
        />
      )}
      {earlierCalls.length > 0 && (
        <View style={styles.list}>
          {earlierCalls.map((call, index) => (
            <View
              key={call.id}
              testID="recent-call"
              style={[styles.row, index > 0 && styles.divider, { minHeight: layout.earlierCallHeight * scale }]}
            >
              <EarlierCall call={call} width={layout.width - 2 * PADDING} height={layout.earlierCallHeight} />
            </View>
          ))}
        </View>
      )}
    </BoardColumn>
  );
}

const useStyles = createTvStyles({
  list: {
    marginTop: CARD_GAP,
    paddingHorizontal: PADDING,
    borderRadius: tvRadii.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: GAP },
  divider: { borderTopWidth: DIVIDER_WIDTH, borderColor: colors.border },
  code: { minWidth: MIN_CODE_WIDTH },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: GAP },
  detailsWithName: { justifyContent: 'space-between' },
  fixed: { flexShrink: 0 },
  shrinking: { flexShrink: 1 },
});
