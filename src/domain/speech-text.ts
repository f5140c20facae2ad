import { normalizeText } from './text';

/**
 * Returns `text` without the delimiters that speech engines interpret: `<…>` (SSML), `[[…]]` (Apple's commands and
 * eSpeak's phoneme input) and control characters (eSpeak's commands).
 */
export function removeSpeechMarkup(text: string): string {
  return normalizeText(text.replace(/[<>[\]]/g, ' '));
}
