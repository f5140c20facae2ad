import { AppText } from '@/components/app-text';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import type { Ticket, Unit } from '@/domain/documents';
import { useLocale } from '@/i18n';

import { DisplayWarning } from '../display-warning';
import { useQueueAction } from '../use-queue-action';

interface CloseTicketSheetProps {
  ticket: Ticket;
  status: 'cancelled' | 'no_show';
  unit: Unit;
  onClose: () => void;
}

/** Asks before cancelling a ticket or marking it as a no-show. */
export function CloseTicketSheet({ ticket, status, unit, onClose }: CloseTicketSheetProps) {
  const { t } = useLocale();
  const closeWithToast = useCloseWithToast(onClose);
  const updateStatus = useQueueAction('updateTicketStatus');
  const isNoShow = status === 'no_show';

  const handleSuccess = () => closeWithToast(t(`queue.results.${status}`, { code: ticket.code }));

  return (
    <ConfirmSheet
      title={t(isNoShow ? 'queue.confirm.noShowTitle' : 'queue.confirm.cancelTitle', { code: ticket.code })}
      message={t('queue.confirm.message')}
      confirmLabel={t(isNoShow ? 'queue.confirm.noShow' : 'queue.actions.cancel')}
      cancelLabel={t('queue.confirm.keep')}
      isDestructive
      isBusy={updateStatus.isPending}
      error={updateStatus.error}
      onConfirm={() =>
        updateStatus.runAction({ unit_id: unit.id, ticket_id: ticket.id, status }, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    >
      {ticket.customer_name && <AppText weight="semibold">{ticket.customer_name}</AppText>}
      {isNoShow && <DisplayWarning unit={unit} />}
    </ConfirmSheet>
  );
}

export function StaleTicketsSheet({ unit, onClose }: { unit: Unit; onClose: () => void }) {
  const { t } = useLocale();
  const closeWithToast = useCloseWithToast(onClose);
  const cancelStale = useQueueAction('cancelStaleTickets');

  const handleSuccess = (result: { cancelled_count: number }) =>
    closeWithToast(t('queue.stale.result', { total: result.cancelled_count }));

  return (
    <ConfirmSheet
      title={t('queue.stale.title')}
      message={t('queue.stale.message')}
      confirmLabel={t('queue.stale.confirm')}
      cancelLabel={t('queue.stale.keep')}
      isDestructive
      isBusy={cancelStale.isPending}
      error={cancelStale.error}
      onConfirm={() => cancelStale.runAction({ unit_id: unit.id }, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
