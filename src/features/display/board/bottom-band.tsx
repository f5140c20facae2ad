import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { estimateTextWidth } from '@/components/tv/text-fit';
import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvFittedText } from '@/components/tv/tv-fitted-text';
import { useContentSize } from '@/components/tv/tv-screen';
import { TvText } from '@/components/tv/tv-text';
import type { NewsItem } from '@/domain/callables/news';
import { MINUTE_MS } from '@/domain/unit-time';
import { useServerNow } from '@/features/connection/server-clock';
import { useLocale } from '@/i18n';
import { colors, tvRadii, type ColorName } from '@/theme';
import { formatTimeAgo } from '@/time-format';

const ROTATION_INTERVAL_MS = 10_000;
const CROSS_FADE_MS = 400;
const ENTERING = FadeIn.duration(CROSS_FADE_MS);
const EXITING = FadeOut.duration(CROSS_FADE_MS);

const PADDING = 30;
const GAP = 28;
const CAPTION_SIZE = 26;
const CAPTION_ROW_HEIGHT = 56;
const MAX_LABEL_WIDTH = 360;
const MAX_NARROW_NOTICE_HEIGHT = 260;

interface BandRowProps {
  label: string;
  text: string;
  time?: string;
  /** In canvas pixels. */
  height: number;
  labelColor: ColorName;
  textColor: ColorName;
}

/** A label, a text that shrinks to fit, and a time. In a narrow window the text goes below the other two. */
function BandRow({ label, text, time = '', height, labelColor, textColor }: BandRowProps) {
  const { scale } = useTvCanvas();
  const { width, isNarrow } = useContentSize();
  const styles = useStyles();
  const labelWidth = Math.min(MAX_LABEL_WIDTH, estimateTextWidth(label.toUpperCase(), CAPTION_SIZE));
  const captionsWidth = labelWidth + estimateTextWidth(time, CAPTION_SIZE) + 2 * GAP;
  const textBox = {
    width: width - 2 * PADDING - (isNarrow ? 0 : captionsWidth),
    height: height - (isNarrow ? CAPTION_ROW_HEIGHT : 0) - 8,
    maxSize: isNarrow ? 32 : 40,
    minSize: 26,
  };
  const mainText = (
    <TvFittedText box={textBox} weight="semibold" color={textColor} style={styles.text}>
      {text}
    </TvFittedText>
  );
  return (
    <View style={[styles.row, isNarrow ? styles.narrowRow : { height: height * scale }]}>
      <View style={styles.line}>
        <TvText
          size={CAPTION_SIZE}
          weight="extrabold"
          color={labelColor}
          isLabel
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </TvText>
        <View style={styles.textCell}>{!isNarrow && mainText}</View>
        <TvText size={CAPTION_SIZE} color="textSecondary">
          {time}
        </TvText>
      </View>
      {isNarrow && <View style={styles.line}>{mainText}</View>}
    </View>
  );
}

function NewsCarousel({ items, height }: { items: NewsItem[]; height: number }) {
  const { language } = useLocale();
  const { scale } = useTvCanvas();
  const nowMs = useServerNow(MINUTE_MS);
  const [rotationCount, setRotationCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setRotationCount((count) => count + 1), ROTATION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const item = items[rotationCount % items.length];
  return (
    <View testID="news-band" style={{ height: height * scale }}>
      {item && (
        <Animated.View key={item.id} entering={ENTERING} exiting={EXITING} style={StyleSheet.absoluteFill}>
          <BandRow
            label={item.source}
            text={item.title}
            time={formatTimeAgo(item.published_at, nowMs, language)}
            height={height}
            labelColor="accent"
            textColor="textPrimary"
          />
        </Animated.View>
      )}
    </View>
  );
}

interface BottomBandProps {
  notice: string;
  newsItems: NewsItem[];
  /** In canvas pixels. */
  rowHeight: number;
}

/** The staff's notice, which stays in view, above the rotating headlines. Either may be absent. */
export function BottomBand({ notice, newsItems, rowHeight }: BottomBandProps) {
  const { t } = useLocale();
  const { isNarrow } = useContentSize();
  const styles = useStyles();
  return (
    <View style={styles.band}>
      {!!notice && (
        <View testID="notice" aria-live="polite" style={styles.notice}>
          <BandRow
            label={t('display.notice')}
            text={notice}
            height={isNarrow ? MAX_NARROW_NOTICE_HEIGHT : rowHeight}
            labelColor="accentForeground"
            textColor="accentForeground"
          />
        </View>
      )}
      {newsItems.length > 0 && <NewsCarousel items={newsItems} height={rowHeight} />}
    </View>
  );
}

const useStyles = createTvStyles({
  band: { overflow: 'hidden', borderRadius: tvRadii.card, backgroundColor: colors.surface },
  notice: { backgroundColor: colors.link },
  narrowRow: { flexGrow: 1, paddingVertical: 12 },
  row: { justifyContent: 'center', gap: 4, paddingHorizontal: PADDING },
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  label: { maxWidth: MAX_LABEL_WIDTH },
  textCell: { flex: 1, flexDirection: 'row' },
  text: { flexShrink: 1 },
});
