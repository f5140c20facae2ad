import { ListGroup, ListRow } from '@/components/list';
import type { Figures, Report } from '@/domain/callables/reports';
import { useLocale, type Translate } from '@/i18n';
import { formatShortDate } from '@/time-format';

import { BarChart, type Bar } from './bar-chart';
import { FigureCards } from './figure-cards';
import { formatDuration, formatHour, selectChartHours } from './report-format';

function describeServicePoint(figures: Figures, t: Translate): string {
  const { average_service_ms, average_wait_ms, no_show_count } = figures;
  return [
    average_service_ms !== null && t('reports.serviceEach', { duration: formatDuration(average_service_ms, t) }),
    t('reports.waitEach', { duration: formatDuration(average_wait_ms, t) }),
    no_show_count > 0 && t('reports.noShowCount', { value: no_show_count }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ReportDetails({ report }: { report: Report }) {
  const { t, language } = useLocale();
  const hourBars = selectChartHours(report.hours).map(({ hour, arrival_count }): Bar => {
    return { key: String(hour), axisLabel: String(hour), name: formatHour(hour), value: arrival_count };
  });
  // `date` is already local, and Date parses it as midnight UTC.
  const dayBars = report.days.map(({ date, arrival_count }): Bar => {
    const axisLabel = String(new Date(date).getUTCDate());
    return { key: date, axisLabel, name: formatShortDate(Date.parse(date), 'UTC', language), value: arrival_count };
  });
  const getSubtitle = ({ name }: Bar) => t('reports.busiest', { name });

  return (
    <>
      <FigureCards figures={report.total} />
      <BarChart title={t('reports.arrivalsByHour')} bars={hourBars} getSubtitle={getSubtitle} />
      {dayBars.length > 1 && <BarChart title={t('reports.arrivalsByDay')} bars={dayBars} getSubtitle={getSubtitle} />}
      {report.service_points.length > 0 && (
        <ListGroup>
          {report.service_points.map((figures) => (
            <ListRow
              key={figures.id}
              title={figures.label}
              subtitle={describeServicePoint(figures, t)}
              value={t('reports.servedCount', { value: figures.served_count })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
