import { useMutation } from '@tanstack/react-query';

import { Chip } from '@/components/chip';
import { useToast } from '@/components/toast';
import type { Report, ReportDayCount } from '@/domain/callables/reports';
import type { Unit } from '@/domain/documents';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

import { buildReportCsv } from './report-csv';
import { useReport } from './use-report';

export function ExportButton({ unit, dayCount }: { unit: Unit; dayCount: ReportDayCount }) {
  const { t } = useLocale();
  const { device, fileExport } = useServices();
  const showToast = useToast();
  const { data: report } = useReport(unit, dayCount);
  const exportMutation = useMutation({
    mutationFn: (loadedReport: Report) =>
      fileExport.exportFile(
        buildReportCsv(loadedReport, { unitName: unit.name, t, languageTag: device.getLanguageTags()[0] }),
      ),
    onError: () => showToast({ tone: 'error', message: t('reports.exportFailed') }),
  });

  return (
    <Chip
      label={t('reports.export')}
      accessibilityLabel={t('reports.exportLabel')}
      startIcon="share-outline"
      disabled={!report || exportMutation.isPending}
      onPress={() => report && exportMutation.mutate(report)}
    />
  );
}
