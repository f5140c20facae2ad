import { z } from 'zod';

import { removeSeparators } from './text';

/** Consonants only, as RFC 8628 suggests: a code spells no word and has no character that looks like a digit. */
export const DEVICE_CODE_ALPHABET = 'BCDFGHJKLMNPQRSTVWXZ';
export const DEVICE_CODE_LENGTH = 8;

const DEVICE_CODE_PATTERN = new RegExp(`^[${DEVICE_CODE_ALPHABET}]{${DEVICE_CODE_LENGTH}}$`);

/** Parses a typed code, such as `wdjb mjht`, to its stored form, `WDJBMJHT`. */
export const deviceCodeSchema = z
  .string()
  .overwrite((text) => removeSeparators(text).toUpperCase())
  .refine((code) => DEVICE_CODE_PATTERN.test(code), { params: { messageKey: 'pairing.invalidCode' } });

/** Formats as `WDJB-MJHT`. */
export function formatDeviceCode(code: string): string {
  const groupLength = DEVICE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

/** Returns the deep link that opens "Pair a TV" with `code` filled in. */
export function buildPairingLink(code: string): string {
  return `beckon://pair?code=${formatDeviceCode(code)}`;
}
