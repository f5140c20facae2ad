import { View } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { estimateTextWidth, fitLineFontSize } from '@/components/tv/text-fit';
import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvText } from '@/components/tv/tv-text';
import { getElapsedMinutes } from '@/domain/unit-time';
import { useServerTimeSelector } from '@/features/connection/server-clock';
import { useLocale } from '@/i18n';
import { colors, tvRadii } from '@/theme';

import type { WaitingRow } from '../runtime/unit-data';
import { getLargeCodeSize, LargeCode } from './large-code';

interface WaitingCardProps {
  ticket: WaitingRow;
  rank: number;
  /** The card's frame, in canvas pixels. */
  top: number;
  start: number;
  width: number;
  height: number;
  isLargeText: boolean;
}

const TRANSITION_MS = 250;
const ENTERING = FadeIn.duration(TRANSITION_MS);
const EXITING = FadeOut.duration(TRANSITION_MS);
const MOVING = LinearTransition.duration(TRANSITION_MS);

const MINUTES_REFRESH_MS = 5_000;

const PADDING = 20;
const GAP = 14;
const RANK_WIDTH = 36;
const MINUTES_WIDTH = 130;
const MIN_LARGE_DETAILS_WIDTH = 150;

function WaitingMinutes({ createdAtMs, size }: { createdAtMs: number; size: number }) {
  const { t } = useLocale();
  const minutes = useServerTimeSelector(MINUTES_REFRESH_MS, (nowMs) => getElapsedMinutes(createdAtMs, nowMs));
  return (
    <TvText size={size} weight="semibold" color="textSecondary" numberOfLines={1}>
      {t('common.minutes', { value: minutes })}
    </TvText>
  );
}

function CustomerName({ name, size }: { name: string | null; size: number }) {
  const styles = useStyles();
  if (!name) return null;
  return (
    <TvText size={size} weight="semibold" color="textSecondary" numberOfLines={1} style={styles.name}>
      {name}
    </TvText>
  );
}

function StandardContent({ ticket, rank, width, height }: WaitingCardProps) {
  const styles = useStyles();
  const codeWidth = width - 2 * (PADDING + GAP) - RANK_WIDTH - MINUTES_WIDTH;
  return (
    <>
      <TvText size={26} weight="semibold" color="textSecondary" isCentered style={styles.rank}>
        {rank}
      </TvText>
      <View style={styles.identity}>
        <TvText
          size={fitLineFontSize(ticket.code, codeWidth, Math.min(60, height * 0.49))}
          lineHeightRatio={1.05}
          weight="extrabold"
        >
          {ticket.code}
        </TvText>
        <CustomerName name={ticket.customer_name} size={Math.max(26, Math.min(34, height * 0.3))} />
      </View>
      <WaitingMinutes createdAtMs={ticket.created_at} size={30} />
    </>
  );
}

/** The code comes first: the name and the minutes take what it leaves. */
function LargeContent({ ticket, width, height }: WaitingCardProps) {
  const styles = useStyles();
  const contentWidth = width - 2 * PADDING - GAP;
  const maxCodeSize = Math.min(140, height * 0.8);
  const codeSize = getLargeCodeSize(ticket.code, contentWidth, maxCodeSize);
  const detailsWidth = contentWidth - estimateTextWidth(ticket.code, codeSize);
  return (
    <>
      <View style={styles.largeCode}>
        <LargeCode code={ticket.code} width={contentWidth} maxSize={maxCodeSize} />
      </View>
      {detailsWidth >= MIN_LARGE_DETAILS_WIDTH && (
        <View style={styles.largeDetails}>
          <CustomerName name={ticket.customer_name} size={Math.min(54, height * 0.34)} />
          <WaitingMinutes createdAtMs={ticket.created_at} size={38} />
        </View>
      )}
    </>
  );
}

export function WaitingCard(props: WaitingCardProps) {
  const { top, start, width, height, isLargeText } = props;
  const { scale } = useTvCanvas();
  const styles = useStyles();
  const frame = { top: top * scale, start: start * scale, width: width * scale, height: height * scale };
  return (
    <Animated.View
      testID="waiting-ticket"
      entering={ENTERING}
      exiting={EXITING}
      layout={MOVING}
      style={[styles.card, frame]}
    >
      {isLargeText ? <LargeContent {...props} /> : <StandardContent {...props} />}
    </Animated.View>
  );
}

const useStyles = createTvStyles({
  card: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: PADDING,
    borderRadius: tvRadii.card,
    backgroundColor: colors.surface,
  },
  rank: { width: RANK_WIDTH },
  identity: { flex: 1, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
  largeCode: { marginStart: 8 },
  largeDetails: { flex: 1, alignItems: 'flex-end', marginEnd: 8 },
});
