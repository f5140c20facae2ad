import { AppError } from '@/domain/app-error';
import type { DocumentOf, ServicePoint, Ticket, TicketStatus } from '@/domain/documents';

import type { QueueChange } from './queue-change';

function belongsToUnit({ scope }: QueueChange, document: { org_id: string; unit_id: string }): boolean {
  return document.org_id === scope.orgId && document.unit_id === scope.unitId;
}

/** A document of another unit or organisation fails like a missing one. */
export async function readUnitDocument<Name extends 'tickets' | 'servicePoints'>(
  change: QueueChange,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name>> {
  const document = await change.readDocument(collection, id);
  if (document && belongsToUnit(change, document)) return document;
  throw new AppError('not_found', `${collection}/${id} does not exist in unit_id=${change.scope.unitId}`);
}

/**
 * Returns the document that an earlier copy of the request created, or null. Throws if `requestId` is the id of a
 * document that belongs to another unit or for which `isSameRequest` is false.
 */
export async function readEarlierResult<Name extends 'tickets' | 'callEvents'>(
  change: QueueChange,
  collection: Name,
  requestId: string,
  isSameRequest: (document: DocumentOf<Name>) => boolean,
): Promise<DocumentOf<Name> | null> {
  const document = await change.readDocument(collection, requestId);
  if (!document || (belongsToUnit(change, document) && isSameRequest(document))) return document;
  throw new AppError('invalid_input', `request_id=${requestId} belongs to another request`, { field: 'request_id' });
}

export async function readActiveServicePoint(change: QueueChange, id: string): Promise<ServicePoint> {
  const servicePoint = await readUnitDocument(change, 'servicePoints', id);
  if (servicePoint.active) return servicePoint;
  throw new AppError('service_point_inactive', `servicePoints/${id} has active=false`, { room: servicePoint.label });
}

function getStatusErrorReason(status: TicketStatus, allowedStatuses: readonly TicketStatus[]) {
  if (status === 'waiting') return 'ticket_still_waiting';
  if (status === 'called' && allowedStatuses.includes('in_service')) return 'ticket_not_started';
  return `ticket_already_${status}` as const;
}

/** Throws a reason that names the ticket's actual status and service point, unless the status is allowed. */
export async function requireStatus(
  change: QueueChange,
  ticket: Ticket,
  allowedStatuses: readonly TicketStatus[],
): Promise<void> {
  if (allowedStatuses.includes(ticket.status)) return;
  const servicePointId = ticket.service_point_id;
  const servicePoint = servicePointId ? await change.readDocument('servicePoints', servicePointId) : null;
  throw new AppError(
    getStatusErrorReason(ticket.status, allowedStatuses),
    `tickets/${ticket.id} requires status in [${allowedStatuses.join(', ')}], got ${ticket.status}`,
    { code: ticket.code, room: servicePoint?.label ?? '' },
  );
}

export function buildTicketResult(ticket: Ticket) {
  return { ticket_id: ticket.id, code: ticket.code };
}
