export { callNextTicket, callTicket, recallTicket } from './call-ticket';
export { cancelStaleTickets } from './cancel-stale-tickets';
export { createTicket, requeueTicket } from './create-ticket';
export { saveNotice } from './save-notice';
export { updateTicket, updateTicketStatus } from './update-ticket';
