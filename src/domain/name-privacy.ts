import { NAME_PRIVACIES, type NamePrivacy } from './documents';
import { normalizeText } from './text';

const COMMA_PATTERN = /[,،]/;
const SUFFIX_PATTERN = /, ?(jr|sr|ii|iii|iv)\.?$/i;
const LETTER_PATTERN = /\p{L}\p{M}*/u;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** Returns the more private of `privacy` and `maxVisibility`. */
export function capPrivacy(privacy: NamePrivacy, maxVisibility: NamePrivacy): NamePrivacy {
  return NAME_PRIVACIES.indexOf(privacy) > NAME_PRIVACIES.indexOf(maxVisibility) ? privacy : maxVisibility;
}

/** Returns the words of `name`, given name first: "Santos, Maria" is `['Maria', 'Santos']`. */
function splitName(name: string): string[] {
  const [familyName = '', ...givenNames] = name.split(COMMA_PATTERN);
  return normalizeText([...givenNames, familyName].join(' ')).split(' ');
}

function abbreviateName(words: string[]): string {
  const [firstWord = '', ...otherWords] = words.filter((word) => LETTER_OR_DIGIT_PATTERN.test(word));
  const initial = otherWords.flatMap((word) => LETTER_PATTERN.exec(word)?.[0] ?? []).pop();
  return initial ? `${firstWord} ${initial.toUpperCase()}.` : firstWord;
}

/** Returns what a display may show or say of `customerName`, or null for no name. Masking twice changes nothing. */
export function maskName(customerName: string | null, privacy: NamePrivacy): string | null {
  const name = normalizeText(customerName ?? '');
  if (privacy === 'code' || !LETTER_OR_DIGIT_PATTERN.test(name)) return null;

  const suffix = SUFFIX_PATTERN.exec(name)?.[0] ?? '';
  const words = splitName(name.slice(0, name.length - suffix.length));
  return privacy === 'full' ? words.join(' ') + suffix : abbreviateName(words);
}
