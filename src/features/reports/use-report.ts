import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { ReportDayCount } from '@/domain/callables/reports';
import type { Unit } from '@/domain/documents';
import { MINUTE_MS } from '@/domain/unit-time';
import { useServices } from '@/services/services-context';

/** A report reads every ticket of its period, so the longer ones are requested less often than today's. */
const MULTI_DAY_STALE_TIME_MS = 5 * MINUTE_MS;

/** Loads the report when its tab gains focus. Today's also reloads every minute while the tab has focus. */
export function useReport(unit: Unit, dayCount: ReportDayCount) {
  const { functions } = useServices();
  const isToday = dayCount === 1;
  return useQuery({
    queryKey: ['getReport', unit.id, unit.timezone, dayCount],
    queryFn: () => functions.callFunction('getReport', { unit_id: unit.id, day_count: dayCount }),
    enabled: useIsFocused(),
    staleTime: isToday ? 0 : MULTI_DAY_STALE_TIME_MS,
    refetchInterval: isToday && MINUTE_MS,
  });
}
