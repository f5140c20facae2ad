import type { Contract } from './contract';

export const reportContracts = {} satisfies Record<string, Contract>;
