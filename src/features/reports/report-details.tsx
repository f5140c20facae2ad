import { ListGroup } from '@/components/list';
import type { Report } from '@/domain/callables/reports';
import { useLocale } from '@/i18n';
import { formatShortDate } from '@/time-format';

import { BarChart, type Bar } from './bar-chart';
import { FigureCards } from './figure-cards';
import { formatHour, selectChartHours } from './report-format';
import { ServicePointRow } from './service-point-row';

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
            <ServicePointRow key={figures.id} figures={figures} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
