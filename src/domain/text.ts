/** Returns `text` in NFC, trimmed, with each run of whitespace or control characters as one space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns the form of `text` that search and duplicate checks compare: lowercase, without diacritics. */
export function foldText(text: string): string {
  return normalizeText(text).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Removes whitespace, dashes and the invisible direction marks that a pasted code can contain. */
export function removeSeparators(text: string): string {
  return text.replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

/** Compares in natural order: "Room 2" sorts before "Room 10". */
export const compareLabels = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;
