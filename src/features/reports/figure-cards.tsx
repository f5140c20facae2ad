import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useWindowClass } from '@/components/use-window-class';
import type { Figures } from '@/domain/callables/reports';
import { useLocale } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { formatDuration } from './report-format';

/** A longer value, such as "2 h 24 min", would wrap in the title font on a phone. */
const MAX_TITLE_LENGTH = 9;

export function FigureCards({ figures }: { figures: Figures }) {
  const { t } = useLocale();
  const flexBasis = useWindowClass() === 'phone' ? '40%' : '30%';
  const cards = [
    { label: t('reports.served'), value: String(figures.served_count) },
    { label: t('reports.averageWait'), value: formatDuration(figures.average_wait_ms, t) },
    { label: t('reports.averageService'), value: formatDuration(figures.average_service_ms, t) },
    { label: t('reports.noShows'), value: String(figures.no_show_count) },
    { label: t('reports.longestWait'), value: formatDuration(figures.longest_wait_ms, t) },
    { label: t('reports.arrivals'), value: String(figures.arrival_count) },
  ];
  return (
    <View style={styles.grid}>
      {cards.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.card, { flexBasis }]}
        >
          <AppText variant={value.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>{value}</AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
