import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { SegmentedControl } from '@/components/segmented-control';
import { EmptyState, ErrorState, LoadingState } from '@/components/state-views';
import { REPORT_DAY_COUNTS, type ReportDayCount } from '@/domain/callables/reports';
import type { Unit } from '@/domain/documents';
import { UnitTabScreen } from '@/features/units/unit-tab-screen';
import { useLocale } from '@/i18n';
import { colors, spacing } from '@/theme';
import { formatClockTime } from '@/time-format';

import { ExportButton } from './export-button';
import { ReportDetails } from './report-details';
import { isReportEmpty } from './report-format';
import { useReport } from './use-report';

const PERIOD_LABEL_KEYS = { 1: 'reports.today', 7: 'reports.week', 30: 'reports.month' } as const;

function ReportContent({ unit, dayCount }: { unit: Unit; dayCount: ReportDayCount }) {
  const { t } = useLocale();
  const { data: report, dataUpdatedAt, error, isFetching, refetch } = useReport(unit, dayCount);
  // `isFetching` also covers the automatic reloads, which show no spinner.
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);

  async function refreshOnPull(): Promise<void> {
    setIsPullRefreshing(true);
    await refetch();
    setIsPullRefreshing(false);
  }

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl refreshing={isPullRefreshing} onRefresh={refreshOnPull} tintColor={colors.textSecondary} />
      }
    >
      {!report && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      {report && error && !isFetching && (
        <Banner
          tone="warning"
          message={t('reports.refreshFailed', { time: formatClockTime(dataUpdatedAt, unit.timezone) })}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {report &&
        (isReportEmpty(report) ? (
          <EmptyState icon="stats-chart-outline" title={t('reports.emptyTitle')} message={t('reports.emptyMessage')} />
        ) : (
          <ReportDetails report={report} />
        ))}
    </ScrollView>
  );
}

export function ReportsScreen() {
  const { t } = useLocale();
  const [dayCount, setDayCount] = useState<ReportDayCount>(1);
  const periodOptions = REPORT_DAY_COUNTS.map((value) => ({ value, label: t(PERIOD_LABEL_KEYS[value]) }));
  return (
    <UnitTabScreen
      title={t('common.tabs.reports')}
      accessory={(unit) => <ExportButton unit={unit} dayCount={dayCount} />}
    >
      {(unit) => (
        <>
          <View style={styles.period}>
            <SegmentedControl
              label={t('reports.period')}
              options={periodOptions}
              value={dayCount}
              onChange={setDayCount}
            />
          </View>
          <ReportContent unit={unit} dayCount={dayCount} />
        </>
      )}
    </UnitTabScreen>
  );
}

const styles = StyleSheet.create({
  period: { paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
});
