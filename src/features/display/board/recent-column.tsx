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
import { CARD_GAP, LARGE_CODE_SIZE, type RecentLayout } from './board-layout';
import { LatestCallCard } from './latest-call-card';

const PADDING = 30;
const GAP = 20;
const TIME_WIDTH = 84;
const MIN_CODE_WIDTH = 92;
const MIN_NAME_WIDTH = 90;
const MIN_LARGE_ROOM_WIDTH = 140;

interface EarlierCallProps {
  call: RecentCall;
  /** The row's size, in canvas pixels. */
  width: number;
  height: number;
}

/** The code and the room come first: the name takes what they leave. */
function StandardEarlierCall({ call, width, height }: EarlierCallProps) {
  const styles = useStyles();
  const timezone = useUnitTimezone();
  const codeSize = fitLineFontSize(call.ticket_code, width * 0.3, Math.min(42, height * 0.58));
  const textSize = Math.min(34, height * 0.52);
  const codeWidth = Math.max(MIN_CODE_WIDTH, estimateTextWidth(call.ticket_code, codeSize));
  const freeWidth = width - codeWidth - TIME_WIDTH - 2 * GAP;
  const roomSize = Math.max(26, fitLineFontSize(call.service_point_label, freeWidth, textSize));
  const hasNameCell = freeWidth - GAP - estimateTextWidth(call.service_point_label, roomSize) >= MIN_NAME_WIDTH;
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
          weight="extrabold"
          numberOfLines={1}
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
  const codeSize = fitLineFontSize(call.ticket_code, width - GAP - MIN_LARGE_ROOM_WIDTH, LARGE_CODE_SIZE);
  const roomWidth = width - GAP - estimateTextWidth(call.ticket_code, codeSize);
  return (
    <>
      <TvText size={codeSize} lineHeightRatio={1.05} weight="extrabold">
        {call.ticket_code}
      </TvText>
      <TvFittedText box={{ width: roomWidth, height: height - 12, maxSize: 72, minSize: 26 }} weight="extrabold">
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
              style={[styles.row, index > 0 && styles.divider, { height: layout.earlierCallHeight * scale }]}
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
  divider: { borderTopWidth: 2, borderColor: colors.border },
  code: { minWidth: MIN_CODE_WIDTH },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: GAP },
  detailsWithName: { justifyContent: 'space-between' },
  fixed: { flexShrink: 0 },
  shrinking: { flexShrink: 1 },
});
