import Papa from 'papaparse';

import type { Figures, Report } from '@/domain/callables/reports';
import { foldText } from '@/domain/text';
import { MINUTE_MS } from '@/domain/unit-time';
import type { Translate } from '@/i18n';
import type { TextFile } from '@/services/file-export/file-export-service';

import { formatHour } from './report-format';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Keeps the file name under the 255-byte limit of file systems. */
const MAX_UNIT_SLUG_LENGTH = 40;

interface ReportCsvOptions {
  unitName: string;
  t: Translate;
  /** The device's BCP 47 tag, whose region sets the separators that its spreadsheets expect. */
  languageTag: string | undefined;
}

function buildFileName(report: Report, unitName: string): string {
  const unitSlug = [...foldText(unitName).replace(/[^\p{L}\p{N}]+/gu, '-')].slice(0, MAX_UNIT_SLUG_LENGTH).join('');
  const dates = new Set([report.days.at(0)?.date, report.days.at(-1)?.date]);
  return `${['beckon', unitSlug, ...dates].join('-').replace(/-+/g, '-')}.csv`;
}

/** Returns one table with the same figures for the total and for each day, hour and service point. */
export function buildReportCsv(report: Report, { unitName, t, languageTag }: ReportCsvOptions): TextFile {
  const hasDecimalComma = new Intl.NumberFormat(languageTag).format(0.5).includes(',');
  const formatMinutes = (durationMs: number | null) =>
    durationMs === null ? '' : (durationMs / MINUTE_MS).toFixed(1).replace('.', hasDecimalComma ? ',' : '.');
  const buildRow = (group: string, label: string, figures: Figures) => [
    group,
    label,
    figures.arrival_count,
    figures.served_count,
    figures.no_show_count,
    figures.cancelled_count,
    formatMinutes(figures.average_wait_ms),
    formatMinutes(figures.longest_wait_ms),
    formatMinutes(figures.average_service_ms),
  ];

  const fields = [
    t('reports.csv.group'),
    t('reports.csv.label'),
    t('reports.arrivals'),
    t('reports.served'),
    t('reports.noShows'),
    t('reports.csv.cancelled'),
    t('reports.csv.averageWait'),
    t('reports.csv.longestWait'),
    t('reports.csv.averageService'),
  ];
  const data = [
    buildRow(t('reports.csv.total'), unitName, report.total),
    ...report.service_points.map((figures) => buildRow(t('reports.csv.servicePoint'), figures.label, figures)),
    ...report.days.map((figures) => buildRow(t('reports.csv.day'), figures.date, figures)),
    ...report.hours.map((figures) => buildRow(t('reports.csv.hour'), formatHour(figures.hour), figures)),
  ];
  const csv = Papa.unparse({ fields, data }, { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: true });
  return { name: buildFileName(report, unitName), mimeType: 'text/csv', content: BYTE_ORDER_MARK + csv };
}
