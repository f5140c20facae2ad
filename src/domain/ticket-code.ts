import type { QueueState } from './documents';
import { removeSeparators } from './text';

export const MAX_CODE_LENGTH = 8;

const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Returns `text` in uppercase with Western digits and without spaces or hyphens: ` xpto-1 ` is `XPTO1`. */
export function normalizeTicketCode(text: string): string {
  // Both Arabic digit ranges start at a multiple of 16.
  const westernText = text.normalize('NFKC').replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
  return removeSeparators(westernText).toUpperCase();
}

export function formatAutomaticCode(prefix: string, counter: number): string {
  return prefix + String(counter).padStart(2, '0');
}

interface AutomaticCodeOptions {
  prefix: string;
  state: Pick<QueueState, 'code_counter' | 'code_counter_date'>;
  /** The unit's current date, YYYY-MM-DD. */
  localDate: string;
  openCodes: ReadonlySet<string>;
}

/** Returns the next automatic code that is not in `openCodes`, and its counter. The counter restarts each day. */
export function getNextAutomaticCode({ prefix, state, localDate, openCodes }: AutomaticCodeOptions) {
  let counter = state.code_counter_date === localDate ? state.code_counter + 1 : 1;
  while (openCodes.has(formatAutomaticCode(prefix, counter))) counter += 1;
  return { code: formatAutomaticCode(prefix, counter), counter };
}
