import type { Contract } from './contract';

export const adminContracts = {} satisfies Record<string, Contract>;

export type AdminErrorReason = never;
