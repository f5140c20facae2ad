import { useState } from 'react';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { OptionList } from '@/components/option-sheet';
import { SheetRows } from '@/components/sheet';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import type { Ticket } from '@/domain/documents';
import { useLocale } from '@/i18n';

import { buildAssignmentOptions, type QueueView } from '../queue-view';
import { useQueueAction } from '../use-queue-action';

export function ForwardSheet({ ticket, view, onClose }: { ticket: Ticket; view: QueueView; onClose: () => void }) {
  const { t } = useLocale();
  const closeWithToast = useCloseWithToast(onClose);
  const requeue = useQueueAction('requeueTicket');
  const [servicePointId, setServicePointId] = useState<string | null>(null);
  const options = buildAssignmentOptions(view, t);

  function forwardTicket(): void {
    const room = view.servicePoints.find(({ id }) => id === servicePointId)?.label ?? t('queue.anyRoom');
    const onSuccess = () => closeWithToast(t('queue.results.forwarded', { code: ticket.code, room }));
    requeue.runAction(
      { unit_id: ticket.unit_id, ticket_id: ticket.id, service_point_id: servicePointId },
      { onSuccess },
    );
  }

  return (
    <ConfirmSheet
      title={t('queue.forward.title', { code: ticket.code })}
      message={t('queue.forward.message')}
      confirmLabel={t('queue.forward.title', { code: ticket.code })}
      isBusy={requeue.isPending}
      error={requeue.error}
      onConfirm={forwardTicket}
      onClose={onClose}
    >
      <SheetRows>
        <OptionList options={options} value={servicePointId} onSelect={setServicePointId} />
      </SheetRows>
    </ConfirmSheet>
  );
}
