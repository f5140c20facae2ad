import type { Language } from './languages';
import { foldText } from './text';

/** Space-separated and without periods. A customer's name may be in any language, so every list always applies. */
const HONORIFICS_BY_LANGUAGE: Record<Language, string> = {
  en: 'mr mrs ms miss mx mister dr doctor prof professor rev sir',
  es: 'sr sra srta señor señora señorita don doña dra doctora profesor profesora lic',
  'pt-BR': 'senhor senhora senhorita seu dona doutor doutora profa professora',
  fr: 'm mme mlle monsieur madame mademoiselle docteur docteure pr professeur',
  it: 'sig sigra signa signor signore signora signorina dott dottssa dottor dottore dottoressa profssa avv ing',
  ar: 'د أ دكتور دكتورة الدكتور الدكتورة أستاذ أستاذة الأستاذ الأستاذة السيد السيدة الآنسة الشيخ الحاج الحاجة المهندس',
};

const HONORIFICS = new Set(Object.values(HONORIFICS_BY_LANGUAGE).flatMap((words) => foldText(words).split(' ')));

/** Words after an honorific that show that no given name follows: "Mrs da Silva", "Mr and Mrs Smith". */
const PARTICLES = new Set('and da das de del della di do dos du e et la le van von y'.split(' '));

function startsWithRemovableHonorific(words: string[]): boolean {
  const [firstWord = '', ...nameWords] = words.map((word) => foldText(word).replaceAll('.', ''));
  const nameWordCount = nameWords.filter((word) => /\p{L}/u.test(word)).length;
  return HONORIFICS.has(firstWord) && nameWordCount >= 2 && !PARTICLES.has(nameWords[0] ?? '');
}

/**
 * Returns `words` without the honorifics before the given name. "Dr. Smith" has no given name and keeps its honorific,
 * so that the family name is still abbreviated.
 */
export function removeHonorifics(words: string[]): string[] {
  return startsWithRemovableHonorific(words) ? removeHonorifics(words.slice(1)) : words;
}
