import { onSchedule } from 'firebase-functions/scheduler';

import { parseDocument } from '@/domain/documents';
import { buildExpiredNamesQuery } from '@/domain/queries/admin';
import { DAY_MS } from '@/domain/unit-time';

import { functionsRegion } from '../shared/define-callable';
import { buildFirestoreQuery, getDocumentRef } from '../shared/documents';
import { getDatabase } from '../shared/firebase';

const PAGE_SIZE = 300;

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_FILTER_SIZE = 30;

/** Erases the names of the tickets and their calls in one batch, so an interrupted run leaves no name in a call. */
async function eraseTicketNames(orgId: string, ticketIds: string[]): Promise<void> {
  const callEvents = await buildFirestoreQuery({
    collection: 'callEvents',
    orgId,
    filters: [['ticket_id', 'in', ticketIds]],
  })
    .select()
    .get();

  const batch = getDatabase().batch();
  for (const ticketId of ticketIds) batch.update(getDocumentRef('tickets', ticketId), { customer_name: null });
  for (const callEvent of callEvents.docs) batch.update(callEvent.ref, { customer_name: null });
  await batch.commit();
}

async function eraseOrganisationNames(orgId: string, cutoffMs: number): Promise<void> {
  const pageQuery = buildFirestoreQuery(buildExpiredNamesQuery(orgId, cutoffMs, PAGE_SIZE)).select();
  let ticketIds: string[];
  do {
    ticketIds = (await pageQuery.get()).docs.map((ticket) => ticket.id);
    const commits: Promise<void>[] = [];
    for (let startIndex = 0; startIndex < ticketIds.length; startIndex += MAX_IN_FILTER_SIZE) {
      commits.push(eraseTicketNames(orgId, ticketIds.slice(startIndex, startIndex + MAX_IN_FILTER_SIZE)));
    }
    await Promise.all(commits);
  } while (ticketIds.length === PAGE_SIZE);
}

/** Applies each organisation's `name_retention_days`. A run that times out is continued by the next one. */
export const eraseExpiredNames = onSchedule(
  { schedule: 'every 60 minutes', region: functionsRegion, timeoutSeconds: 540 },
  async () => {
    const snapshot = await getDatabase().collection('organisations').where('name_retention_days', '>', 0).get();
    const errors: unknown[] = [];
    for (const document of snapshot.docs) {
      const retentionDays = parseDocument('organisations', document.id, document.data())?.name_retention_days;
      if (!retentionDays) continue;
      // One organisation's failure must not postpone the others.
      await eraseOrganisationNames(document.id, Date.now() - retentionDays * DAY_MS).catch((error: unknown) =>
        errors.push(error),
      );
    }
    if (errors.length > 0) throw new AggregateError(errors, `Name erasure failed for ${errors.length} organisations`);
  },
);
