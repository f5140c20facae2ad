import type { QueueState } from './documents';

export const MAX_CODE_LENGTH = 8;

const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}]/gu;

/** Returns `text` in uppercase with Western digits and without spaces or hyphens: ` xpto-1 ` is `XPTO1`. */
export function normalizeTicketCode(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Both Arabic digit ranges start at a multiple of 16.
      .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(SEPARATOR_PATTERN, '')
      .toUpperCase()
  );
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
  const formatCode = (counter: number) => prefix + String(counter).padStart(2, '0');
  let counter = state.code_counter_date === localDate ? state.code_counter + 1 : 1;
  while (openCodes.has(formatCode(counter))) counter += 1;
  return { code: formatCode(counter), counter };
}
