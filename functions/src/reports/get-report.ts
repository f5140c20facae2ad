import { buildCreatedTicketsQuery } from '@/domain/queries/history';
import { buildUnitQuery, type Query } from '@/domain/query';

import { defineCallable } from '../shared/define-callable';
import { buildFirestoreQuery, readOrgDocument, readQuery } from '../shared/documents';
import { buildReport, listReportDays, reportTicketSchema } from './build-report';

async function readReportTickets(query: Query<'tickets'>) {
  const fieldNames = Object.keys(reportTicketSchema.shape);
  const snapshot = await buildFirestoreQuery(query)
    .select(...fieldNames)
    .get();
  return snapshot.docs.flatMap((document) => reportTicketSchema.safeParse(document.data()).data ?? []);
}

export const getReport = defineCallable(
  'getReport',
  async (input, caller) => {
    const { id: unitId, timezone } = await readOrgDocument('units', input.unit_id, caller.org_id);
    const scope = { orgId: caller.org_id, unitId };
    const days = listReportDays(Date.now(), timezone, input.day_count);
    const period = {
      startMs: Math.min(...days.map((day) => day.startMs)),
      endMs: Math.max(...days.map((day) => day.endMs)),
    };
    const [tickets, servicePoints] = await Promise.all([
      readReportTickets(buildCreatedTicketsQuery(scope, period)),
      readQuery(buildUnitQuery('servicePoints', scope)),
    ]);
    return buildReport({ days, timezone, tickets, servicePoints });
  },
  { memory: '512MiB' },
);
