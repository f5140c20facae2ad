import type { ServicePoint, Ticket, Unit, UnitSettings } from '@/domain/documents';
import type { Translate } from '@/i18n';

/** The live data of the Queue tab. */
export interface QueueView {
  unit: Unit;
  settings: UnitSettings;
  /** In queue order. */
  waitingTickets: Ticket[];
  /** Called or in service at any service point, the latest call first. */
  currentTickets: Ticket[];
  /** Inactive ones included. */
  servicePoints: ServicePoint[];
  /** The service point that the operator calls from. */
  servicePoint: ServicePoint | undefined;
}

export function findServicePoint(view: QueueView, ticket: Ticket): ServicePoint | undefined {
  return view.servicePoints.find(({ id }) => id === ticket.service_point_id);
}

export function hasActiveServicePoint(view: QueueView): boolean {
  return view.servicePoints.some(({ active }) => active);
}

export function formatServicePoint(servicePoint: ServicePoint, t: Translate): string {
  return servicePoint.active ? servicePoint.label : t('queue.room.inactive', { room: servicePoint.label });
}

/** True for a current ticket of the operator's service point, or of an inactive one, which has no operator. */
export function isOwnTicket(view: QueueView, ticket: Ticket): boolean {
  return ticket.service_point_id === view.servicePoint?.id || !findServicePoint(view, ticket)?.active;
}

/** Returns "Any room", whose value is null, and each active service point. */
export function buildAssignmentOptions(view: QueueView, t: Translate) {
  const options = view.servicePoints.filter(({ active }) => active).map(({ id, label }) => ({ value: id, label }));
  return [{ value: null, label: t('queue.anyRoom') }, ...options];
}
