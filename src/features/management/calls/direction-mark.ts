import { getTextDirection, type Language } from '@/domain/languages';

const RIGHT_TO_LEFT_MARK = '\u200f';

/**
 * Returns the invisible prefix that lays out a phrase in the direction of `language`. Without it, the first letter
 * sets the direction, and the letters of a leading `{name}` are Latin. Android has no prop that overrides this.
 */
export function getDirectionMark(language: Language): string {
  return getTextDirection(language) === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
}

export function removeDirectionMarks(text: string): string {
  return text.replaceAll(RIGHT_TO_LEFT_MARK, '');
}
