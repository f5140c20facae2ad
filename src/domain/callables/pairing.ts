import type { Contract } from './contract';

export const pairingContracts = {} satisfies Record<string, Contract>;

export type PairingErrorReason = never;
