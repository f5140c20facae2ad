import type { Ticket } from '@/domain/documents';

import type { QueueView } from '../queue-view';
import type { TicketActions } from '../use-ticket-actions';
import { CloseTicketSheet, StaleTicketsSheet } from './close-ticket-sheets';
import { EditTicketSheet } from './edit-ticket-sheet';
import { ForwardSheet } from './forward-sheet';
import { NewTicketSheet } from './new-ticket-sheet';
import { NoticeSheet } from './notice-sheet';
import { ServicePointSheet } from './service-point-sheet';
import { TicketActionSheet } from './ticket-action-sheet';

/**
 * `ticket` is the ticket as it was when the sheet opened. If another operator changes it meanwhile, the sheet keeps
 * its actions and the server's refusal says what happened.
 */
export type OpenSheet =
  | { type: 'newTicket' | 'notice' | 'servicePoint' | 'staleTickets' }
  | { type: 'actions' | 'edit' | 'forward' | 'cancelled' | 'no_show'; ticket: Ticket };

interface QueueSheetProps {
  sheet: OpenSheet;
  view: QueueView;
  actions: TicketActions;
  onClose: () => void;
}

export function QueueSheet({ sheet, view, actions, onClose }: QueueSheetProps) {
  switch (sheet.type) {
    case 'newTicket':
      return <NewTicketSheet view={view} onClose={onClose} />;
    case 'notice':
      return <NoticeSheet settings={view.settings} onClose={onClose} />;
    case 'servicePoint':
      return <ServicePointSheet unit={view.unit} onClose={onClose} />;
    case 'staleTickets':
      return <StaleTicketsSheet unit={view.unit} onClose={onClose} />;
    case 'actions':
      return <TicketActionSheet ticket={sheet.ticket} view={view} actions={actions} onClose={onClose} />;
    case 'edit':
      return <EditTicketSheet ticket={sheet.ticket} view={view} onClose={onClose} />;
    case 'forward':
      return <ForwardSheet ticket={sheet.ticket} view={view} onClose={onClose} />;
    case 'cancelled':
    case 'no_show':
      return <CloseTicketSheet ticket={sheet.ticket} status={sheet.type} unit={view.unit} onClose={onClose} />;
  }
}
