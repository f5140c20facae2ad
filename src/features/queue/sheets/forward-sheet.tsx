import { useState } from 'react';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListGroup } from '@/components/list';
import { OptionRow } from '@/components/option-sheet';
import { SheetRows } from '@/components/sheet';
import { useToast } from '@/components/toast';
import type { Ticket } from '@/domain/documents';
import { useLocale } from '@/i18n';

import { buildAssignmentOptions, type QueueView } from '../queue-view';
import { useQueueAction } from '../use-queue-action';

export function ForwardSheet({ ticket, view, onClose }: { ticket: Ticket; view: QueueView; onClose: () => void }) {
  const { t } = useLocale();
  const showToast = useToast();
  const requeue = useQueueAction('requeueTicket');
  const [target, setTarget] = useState<{ value: string | null; label: string }>({
    value: null,
    label: t('queue.anyRoom'),
  });

  function forwardTicket(): void {
    const onSuccess = () => {
      onClose();
      showToast({ tone: 'success', message: t('queue.results.forwarded', { code: ticket.code, room: target.label }) });
    };
    requeue.runAction({ unit_id: ticket.unit_id, ticket_id: ticket.id, service_point_id: target.value }, { onSuccess });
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
        <ListGroup>
          {buildAssignmentOptions(view, t).map((option) => (
            <OptionRow
              key={String(option.value)}
              option={option}
              isSelected={option.value === target.value}
              onPress={() => setTarget(option)}
            />
          ))}
        </ListGroup>
      </SheetRows>
    </ConfirmSheet>
  );
}
