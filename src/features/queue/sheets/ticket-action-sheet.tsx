import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import type { Ticket } from '@/domain/documents';
import { MIN_NO_SHOW_CALL_COUNT } from '@/domain/ticket-rules';
import { useLocale, type Translate } from '@/i18n';

import { hasActiveServicePoint, type QueueView } from '../queue-view';
import type { TicketActions } from '../use-ticket-actions';

interface TicketActionSheetProps {
  ticket: Ticket;
  view: QueueView;
  actions: TicketActions;
  onClose: () => void;
}

function listActions({ ticket, view, actions }: TicketActionSheetProps, t: Translate): SheetAction[] {
  const call: SheetAction = {
    title: view.servicePoint ? t('queue.actions.callTo', { room: view.servicePoint.label }) : t('queue.room.choose'),
    icon: 'megaphone-outline',
    disabled: !hasActiveServicePoint(view),
    onPress: () => actions.callTicket(ticket),
  };
  const edit: SheetAction = {
    title: t('queue.actions.edit'),
    icon: 'create-outline',
    onPress: () => actions.openSheet({ type: 'edit', ticket }),
  };
  const advanceTicket = () => actions.advanceTicket(ticket);

  if (ticket.status === 'waiting') {
    return [
      call,
      { ...edit, subtitle: t('queue.actions.editWaitingHint') },
      { title: t('queue.actions.moveToFront'), icon: 'arrow-up', onPress: () => actions.moveTicketToFront(ticket) },
      {
        title: t('queue.actions.cancel'),
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => actions.openSheet({ type: 'cancelled', ticket }),
      },
    ];
  }
  if (ticket.status === 'called') {
    const isTooEarly = ticket.call_count < MIN_NO_SHOW_CALL_COUNT;
    return [
      { title: t('queue.actions.start'), icon: 'play-outline', onPress: advanceTicket },
      call,
      edit,
      {
        title: t('queue.actions.noShow'),
        subtitle: isTooEarly ? t('queue.actions.noShowHint', { min: MIN_NO_SHOW_CALL_COUNT }) : undefined,
        icon: 'person-remove-outline',
        isDestructive: true,
        disabled: isTooEarly,
        onPress: () => actions.openSheet({ type: 'no_show', ticket }),
      },
    ];
  }
  return [
    { title: t('queue.actions.done'), icon: 'checkmark', onPress: advanceTicket },
    {
      title: t('queue.actions.forward'),
      icon: 'arrow-forward',
      onPress: () => actions.openSheet({ type: 'forward', ticket }),
    },
    edit,
  ];
}

export function TicketActionSheet(props: TicketActionSheetProps) {
  const { t } = useLocale();
  return (
    <ActionSheet
      title={props.ticket.code}
      subtitle={props.ticket.customer_name ?? t('common.noName')}
      actions={listActions(props, t)}
      onClose={props.onClose}
    />
  );
}
