import { compareLabels } from '@/domain/text';

const TRAILING_NUMBER_PATTERN = /\d+$/;

/** Continues the numbering of `labels`: "Room 03" after "Room 02". Returns an empty string if none is numbered. */
export function suggestNextLabel(labels: string[]): string {
  const lastLabel = labels
    .filter((label) => TRAILING_NUMBER_PATTERN.test(label))
    .sort(compareLabels)
    .pop();
  return (
    lastLabel?.replace(TRAILING_NUMBER_PATTERN, (digits) => String(Number(digits) + 1).padStart(digits.length, '0')) ??
    ''
  );
}
