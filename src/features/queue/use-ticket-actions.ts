import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/components/toast';
import type { Ticket } from '@/domain/documents';
import { getErrorMessage, useLocale } from '@/i18n';

import type { QueueView } from './queue-view';
import type { OpenSheet } from './sheets/queue-sheet';
import { useQueueAction } from './use-queue-action';

export type TicketActions = ReturnType<typeof useTicketActions>;

/**
 * The one-tap actions of the Queue tab, which report failures in a toast. All cards share them, so the second tap of
 * a double tap is also ignored when another ticket's card has moved to the same position.
 */
export function useTicketActions(view: QueueView, openSheet: (sheet: OpenSheet) => void, onCalled: () => void) {
  const { t } = useLocale();
  const showToast = useToast();
  const callNext = useQueueAction('callNextTicket');
  const call = useQueueAction('callTicket');
  const recall = useQueueAction('recallTicket');
  const updateStatus = useQueueAction('updateTicketStatus');
  const update = useQueueAction('updateTicket');
  const [lastTicketId, setLastTicketId] = useState<string | null>(null);
  const { unit, servicePoint } = view;

  const onError = (error: unknown) => showToast({ tone: 'error', message: getErrorMessage(error, t) });
  const showSuccess = (message: string) => showToast({ tone: 'success', message });
  const buildInput = (ticket: Ticket) => ({ unit_id: unit.id, ticket_id: ticket.id });

  function handleCalled({ code }: { code: string }): void {
    AccessibilityInfo.announceForAccessibility(t('queue.results.called', { code }));
    onCalled();
  }

  function callNextTicket(): void {
    if (!servicePoint) return openSheet({ type: 'servicePoint' });
    callNext.runAction({ unit_id: unit.id, service_point_id: servicePoint.id }, { onSuccess: handleCalled, onError });
  }

  /** Calls a waiting ticket, or recalls a called one, to the operator's service point. */
  function callTicket(ticket: Ticket): void {
    if (!servicePoint) return openSheet({ type: 'servicePoint' });
    setLastTicketId(ticket.id);
    const action = ticket.status === 'waiting' ? call : recall;
    action.runAction(
      { ...buildInput(ticket), service_point_id: servicePoint.id },
      { onSuccess: handleCalled, onError },
    );
  }

  /** Starts the service of a called ticket, or finishes that of a ticket in service. */
  function advanceTicket(ticket: Ticket): void {
    setLastTicketId(ticket.id);
    const status = ticket.status === 'called' ? 'in_service' : 'done';
    const onSuccess = () => status === 'done' && showSuccess(t('queue.results.done', { code: ticket.code }));
    updateStatus.runAction({ ...buildInput(ticket), status }, { onSuccess, onError });
  }

  function moveTicketToFront(ticket: Ticket): void {
    setLastTicketId(ticket.id);
    const onSuccess = () => showSuccess(t('queue.results.moved', { code: ticket.code }));
    update.runAction({ ...buildInput(ticket), move_to_front: true }, { onSuccess, onError });
  }

  return {
    openSheet,
    callNextTicket,
    callTicket,
    advanceTicket,
    moveTicketToFront,
    isCallingNext: callNext.isPending,
    recallingTicketId: recall.isPending ? lastTicketId : null,
    advancingTicketId: updateStatus.isPending ? lastTicketId : null,
    busyTicketId: [call, recall, updateStatus, update].some(({ isPending }) => isPending) ? lastTicketId : null,
  };
}
