import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { documentSchemas, type NamePrivacy } from '@/domain/documents';
import { capPrivacy, maskName } from '@/domain/name-privacy';

export const MAX_WAITING_ROWS = 12;
const MAX_RECENT_CALLS = 8;

const waitingRowSchema = documentSchemas.tickets.pick({ id: true, code: true, customer_name: true, created_at: true });
const recentCallSchema = documentSchemas.callEvents.pick({
  id: true,
  ticket_id: true,
  ticket_code: true,
  customer_name: true,
  service_point_label: true,
  created_at: true,
});

/** What Display shows of a unit, and what the cache stores. `recentCalls` is newest first. */
export const unitDataSchema = z.object({
  unit: documentSchemas.units,
  settings: documentSchemas.unitSettings,
  waitingTickets: z.array(waitingRowSchema),
  waitingCount: z.int(),
  recentCalls: z.array(recentCallSchema),
  /** The server time at which this data was last known to be current. */
  lastUpdatedAtMs: z.number(),
});

export type UnitData = z.output<typeof unitDataSchema>;
export type WaitingRow = z.output<typeof waitingRowSchema>;
export type RecentCall = z.output<typeof recentCallSchema>;

/** Returns the rows and fields of `data` that may be shown on the day that starts at `dayStartMs`, names masked. */
export function maskUnitData(data: UnitData, devicePrivacy: NamePrivacy, dayStartMs: number): UnitData {
  const privacy = capPrivacy(devicePrivacy, data.settings.max_name_visibility);
  const waitingPrivacy = capPrivacy(privacy, 'initial');
  return {
    ...data,
    waitingTickets: data.waitingTickets.slice(0, MAX_WAITING_ROWS).map((ticket) => ({
      ...waitingRowSchema.parse(ticket),
      customer_name: maskName(ticket.customer_name, waitingPrivacy),
    })),
    recentCalls: data.recentCalls
      .filter((call) => call.created_at >= dayStartMs)
      .slice(0, MAX_RECENT_CALLS)
      .map((call) => ({ ...recentCallSchema.parse(call), customer_name: maskName(call.customer_name, privacy) })),
  };
}

/** Returns `rows` with the object identity of each unchanged row, or `previousRows` itself if nothing changed. */
export function reuseUnchangedRows<Row extends { id: string }>(previousRows: Row[], rows: Row[]): Row[] {
  const mergedRows = rows.map((row) => previousRows.find((previous) => shallow(previous, row)) ?? row);
  return shallow(previousRows, mergedRows) ? previousRows : mergedRows;
}
