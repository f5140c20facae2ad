import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { Report } from '@/domain/callables/reports';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { formatDuration } from './report-format';

export function ServicePointRow({ figures }: { figures: Report['service_points'][number] }) {
  const { t } = useLocale();
  const { label, served_count, average_service_ms, average_wait_ms, no_show_count } = figures;
  const details = [
    average_service_ms !== null && t('reports.serviceEach', { duration: formatDuration(average_service_ms, t) }),
    t('reports.waitEach', { duration: formatDuration(average_wait_ms, t) }),
    no_show_count > 0 && t('reports.noShowCount', { value: no_show_count }),
  ];
  return (
    <View accessible style={styles.row}>
      <View style={styles.titles}>
        <AppText weight="semibold" style={styles.label}>
          {label}
        </AppText>
        <AppText>{t('reports.servedCount', { value: served_count })}</AppText>
      </View>
      <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  label: { flexShrink: 1 },
});
