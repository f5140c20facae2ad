import { NAME_PRIVACIES, type NamePrivacy } from './documents';
import { removeHonorifics } from './honorifics';
import { normalizeText } from './text';

const COMMA_PATTERN = /[,،]/;
const SUFFIX_PATTERN = /, ?(jr|sr|ii|iii|iv|md|phd|esq)\.?$/i;
const LETTER_PATTERN = /\p{L}\p{M}*/u;
/** Arabic words that form one given name with the next word: Abd, Abu and Umm. */
const BOUND_WORDS = ['عبد', 'أبو', 'ابو', 'أم', 'ام'];
/** The Arabic definite article, which would give most family names the same initial. */
const ARTICLE_PATTERN = /^ال(?=\p{L}{2})/u;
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

function findInitial(word: string): string | undefined {
  return LETTER_PATTERN.exec(word.replace(ARTICLE_PATTERN, ''))?.[0].toUpperCase();
}

function abbreviateName(words: string[]): string {
  const nameWords = removeHonorifics(words.filter((word) => LETTER_OR_DIGIT_PATTERN.test(word)));
  const givenWordCount = BOUND_WORDS.includes(nameWords[0] ?? '') ? 2 : 1;
  const givenName = nameWords.slice(0, givenWordCount).join(' ');
  const initial = nameWords.slice(givenWordCount).map(findInitial).filter(Boolean).pop();
  return initial ? `${givenName} ${initial}.` : givenName;
}

/** Returns what a display may show or say of `customerName`, or null for no name. Masking twice changes nothing. */
export function maskName(customerName: string | null, privacy: NamePrivacy): string | null {
  const name = normalizeText(customerName ?? '');
  if (privacy === 'code' || !LETTER_OR_DIGIT_PATTERN.test(name)) return null;

  const suffix = SUFFIX_PATTERN.exec(name)?.[0] ?? '';
  const words = splitName(name.slice(0, name.length - suffix.length));
  return privacy === 'full' ? words.join(' ') + suffix : abbreviateName(words);
}
