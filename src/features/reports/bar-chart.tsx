import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { colors, radii, spacing } from '@/theme';

export interface Bar {
  key: string;
  axisLabel: string;
  /** Names the bar in full, for the subtitle and for screen readers. */
  name: string;
  value: number;
}

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const MAX_LABEL_FONT_SCALE = 1.3;
/** The width of a digit in the caption font, in points. */
const DIGIT_WIDTH = 9;
const LABEL_BOX_WIDTH = 72;

function BarLabel({ text, isHighlighted }: { text: string; isHighlighted?: boolean }) {
  return (
    <AppText
      variant="caption"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      weight={isHighlighted ? 'semibold' : 'regular'}
      color={isHighlighted ? 'textPrimary' : 'textSecondary'}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

interface BarChartProps {
  title: string;
  bars: Bar[];
  getSubtitle: (highestBar: Bar) => string;
}

/** Where the bars are too narrow for their labels, only the highest shows its value and the axis skips labels. */
export function BarChart({ title, bars, getSubtitle }: BarChartProps) {
  const [plotWidth, setPlotWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const highestBar = bars.find((bar) => bar.value === maxValue);
  if (!highestBar || maxValue === 0) return null;

  /** Returns how many columns the widest of `texts` covers. */
  function getColumnSpan(texts: string[]): number {
    const textWidth = Math.max(...texts.map((text) => text.length)) * DIGIT_WIDTH * fontScale + spacing.xs;
    return plotWidth === 0 ? 1 : Math.ceil((textWidth * bars.length) / plotWidth);
  }
  const hasAllValues = getColumnSpan([String(maxValue)]) === 1;
  const axisLabelStep = getColumnSpan(bars.map((bar) => bar.axisLabel));

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" weight="extrabold">
          {title}
        </AppText>
        <AppText variant="caption">{getSubtitle(highestBar)}</AppText>
      </View>
      <View style={styles.plot} onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
        {bars.map((bar, index) => {
          const isHighest = bar === highestBar;
          const height = Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * MAX_BAR_HEIGHT);
          return (
            <View key={bar.key} accessible role="img" aria-label={`${bar.name}: ${bar.value}`} style={styles.column}>
              {(isHighest || (hasAllValues && bar.value > 0)) && (
                <BarLabel text={String(bar.value)} isHighlighted={isHighest} />
              )}
              <View style={[styles.bar, { height }, isHighest && styles.highestBar]} />
              {/* A no-break space keeps the line's height under a bar without a label. */}
              <BarLabel text={index % axisLabelStep === 0 ? bar.axisLabel : '\u00A0'} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  plot: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '78%', maxWidth: 56, borderRadius: spacing.xs, backgroundColor: colors.outline },
  highestBar: { backgroundColor: colors.accent },
  // Wider than a narrow column, so that a label is centered on its bar and never wraps.
  label: { width: LABEL_BOX_WIDTH, maxWidth: LABEL_BOX_WIDTH },
});
