const MAX_SHORT_CODE_LENGTH = 5;

/** True for a ticket code that leaves too little width for other content beside it on a narrow phone. */
export function isLongCode(code: string): boolean {
  return code.length > MAX_SHORT_CODE_LENGTH;
}
