export { callNextTicket, callTicket, recallTicket } from './call-ticket';
export { cancelStaleTickets } from './cancel-stale-tickets';
export { createTicket } from './create-ticket';
export { requeueTicket } from './requeue-ticket';
export { saveNotice } from './save-notice';
export { updateTicket } from './update-ticket';
export { updateTicketStatus } from './update-ticket-status';
