import type { Contract } from './contract';

export const ticketContracts = {} satisfies Record<string, Contract>;

export type TicketErrorReason = never;
