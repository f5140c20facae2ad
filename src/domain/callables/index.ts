import type { z } from 'zod';

import { adminContracts, type AdminErrorReason } from './admin';
import type { CommonErrorReason } from './contract';
import { displayContracts } from './displays';
import { newsContracts, type NewsErrorReason } from './news';
import { pairingContracts, type PairingErrorReason } from './pairing';
import { reportContracts } from './reports';
import { speechContracts, type SpeechErrorReason } from './speech';
import { ticketContracts, type TicketErrorReason } from './tickets';

export const contracts = {
  ...adminContracts,
  ...displayContracts,
  ...newsContracts,
  ...pairingContracts,
  ...reportContracts,
  ...speechContracts,
  ...ticketContracts,
};

export type Contracts = typeof contracts;
export type CallableName = keyof Contracts;
export type CallableInput<Name extends CallableName> = z.input<Contracts[Name]['input']>;
export type ParsedCallableInput<Name extends CallableName> = z.output<Contracts[Name]['input']>;
export type CallableOutput<Name extends CallableName> = z.output<Contracts[Name]['output']>;

export type CallableErrorReason =
  CommonErrorReason | AdminErrorReason | NewsErrorReason | PairingErrorReason | SpeechErrorReason | TicketErrorReason;
