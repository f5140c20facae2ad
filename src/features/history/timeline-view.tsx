import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { getLocalDate } from '@/domain/unit-time';
import { useLocale } from '@/i18n';
import { colors, radii, spacing } from '@/theme';
import { formatClockTime, formatShortDate } from '@/time-format';

import type { TimelineEntry } from './ticket-timeline';

const DOT_SIZE = 12;

/** An entry shows its date when that differs from the previous entry's. */
export function TimelineView({ entries, timezone }: { entries: TimelineEntry[]; timezone: string }) {
  const { language } = useLocale();
  const dates = entries.map((entry) => getLocalDate(entry.timeMs, timezone));
  return (
    <View role="list">
      {entries.map(({ timeMs, text, color }, index) => (
        <View key={index} accessible role="listitem" style={styles.entry}>
          <View style={styles.rail}>
            <View style={[styles.line, index === 0 && styles.hiddenLine]} />
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <View style={[styles.line, index === entries.length - 1 && styles.hiddenLine]} />
          </View>
          <View style={styles.texts}>
            <AppText>{text}</AppText>
            {index > 0 && dates[index] !== dates[index - 1] && (
              <AppText variant="caption">{formatShortDate(timeMs, timezone, language)}</AppText>
            )}
          </View>
          <AppText color="textSecondary">{formatClockTime(timeMs, timezone)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.outline },
  hiddenLine: { opacity: 0 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginVertical: spacing.xs, borderRadius: radii.pill },
  texts: { flex: 1, paddingVertical: spacing.md },
});
