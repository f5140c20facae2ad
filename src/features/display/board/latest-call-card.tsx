import { View } from 'react-native';

import { estimateTextWidth, fitLineFontSize, type TextBox } from '@/components/tv/text-fit';
import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvFittedText } from '@/components/tv/tv-fitted-text';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { colors, tvRadii } from '@/theme';
import { formatClockTime } from '@/time-format';

import { useDisplayState, useUnitTimezone } from '../display-context';
import type { RecentCall } from '../runtime/unit-data';
import { LargeCode } from './large-code';

interface LatestCallCardProps {
  call: RecentCall;
  /** In canvas pixels. */
  width: number;
  height: number;
  isLargeText: boolean;
}

const PADDING = 30;
const GAP = 20;
const ICON_SIZE = 52;
const TIME_WIDTH = 100;

function RoomLabel({ label, box }: { label: string; box: TextBox }) {
  const styles = useStyles();
  return (
    <View style={styles.room}>
      <TvIcon name="location-sharp" size={ICON_SIZE} color="accentForeground" />
      <TvFittedText box={{ ...box, width: box.width - ICON_SIZE - GAP }} weight="extrabold" color="accentForeground">
        {label}
      </TvFittedText>
    </View>
  );
}

type CodeAndRoomProps = Omit<LatestCallCardProps, 'isLargeText'>;

function StandardCodeAndRoom({ call, width, height }: CodeAndRoomProps) {
  const styles = useStyles();
  const codeSize = fitLineFontSize(call.ticket_code, width * 0.52, height * 0.58);
  const roomWidth = width - GAP - estimateTextWidth(call.ticket_code, codeSize);
  return (
    <View style={styles.row}>
      <TvText size={codeSize} lineHeightRatio={1.05} weight="extrabold" color="accentForeground">
        {call.ticket_code}
      </TvText>
      <RoomLabel label={call.service_point_label} box={{ width: roomWidth, height: height * 0.6, maxSize: 64 }} />
    </View>
  );
}

function LargeCodeAndRoom({ call, width, height }: CodeAndRoomProps) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <LargeCode code={call.ticket_code} width={width} maxSize={height * 0.44} color="accentForeground" />
      <RoomLabel label={call.service_point_label} box={{ width, height: height * 0.28, maxSize: 96 }} />
    </View>
  );
}

/** The room is beside the code, or below it in Large text. Neither is ever truncated. */
export function LatestCallCard({ call, width, height, isLargeText }: LatestCallCardProps) {
  const { scale } = useTvCanvas();
  const styles = useStyles();
  const timezone = useUnitTimezone();
  const isOffline = useDisplayState((state) => state.connection === 'offline');
  const contentWidth = width - 2 * PADDING;
  const CodeAndRoom = isLargeText ? LargeCodeAndRoom : StandardCodeAndRoom;
  const nameBox = {
    width: contentWidth - GAP - TIME_WIDTH,
    height: height * (isLargeText ? 0.18 : 0.27),
    maxSize: 52,
    minSize: 28,
  };

  return (
    <View testID="recent-call" style={[styles.card, isOffline && styles.offlineCard, { height: height * scale }]}>
      <CodeAndRoom call={call} width={contentWidth} height={height} />
      <View style={styles.row}>
        <TvFittedText box={nameBox} weight="semibold" color="accentForeground">
          {call.customer_name ?? ''}
        </TvFittedText>
        <TvText size={30} weight="semibold" color="accentForeground">
          {formatClockTime(call.created_at, timezone)}
        </TvText>
      </View>
    </View>
  );
}

const useStyles = createTvStyles({
  card: {
    justifyContent: 'space-evenly',
    paddingHorizontal: PADDING,
    borderRadius: tvRadii.card,
    backgroundColor: colors.accent,
  },
  offlineCard: { backgroundColor: colors.textSecondary },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: GAP },
  stack: { alignItems: 'flex-start' },
  room: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
