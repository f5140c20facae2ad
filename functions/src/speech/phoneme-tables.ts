import type { Language } from '@/domain/languages';

export const VOICE_LANGUAGES = ['en', 'es', 'fr', 'it'] as const satisfies Language[];
type VoiceLanguage = (typeof VOICE_LANGUAGES)[number];

/** Maps a sequence in eSpeak's IPA to space-separated phonemes of a voice. */
type SubstitutionTable = Record<string, string>;

interface LanguageTable {
  espeakVoice: string;
  /** The tool whose phonemes a voice must have been trained on for `substitutions` to be complete. */
  phonemizer: 'espeak' | 'gruut';
  /** Applies only to sequences that the voice has no phoneme for. */
  substitutions: SubstitutionTable;
}

/** For voices trained on gruut's American English, which has no flaps, reduced vowels or syllabic consonants. */
const ENGLISH_SUBSTITUTIONS: SubstitutionTable = {
  ɜ: 'ɚ', // nurse
  ɚɹ: 'ɚ', // Maria
  iəɹ: 'ɪ ɹ', // zero
  ɐ: 'ə', // about
  ᵻ: 'ɪ', // roses
  ɾ: 't', // water
  ʔ: 't', // button
  n̩: 'ə n', // button
  o: 'ɔ', // four
  r: 'ɹ',
  x: 'k', // Bach
  ɬ: 'l', // Llewellyn
  e: 'ɛ',
  a: 'æ',
};

/** eSpeak reads a foreign name or loanword with English phonemes, which the other languages' voices lack. */
const LOANWORD_SUBSTITUTIONS: SubstitutionTable = {
  ɑ: 'a',
  æ: 'a',
  ɐ: 'a',
  ʌ: 'a',
  ɒ: 'o',
  ɔ: 'o',
  ə: 'e',
  ɜ: 'e',
  ɪ: 'i',
  ʊ: 'u',
  θ: 't',
  ð: 'd',
};

export const LANGUAGE_TABLES: Record<VoiceLanguage, LanguageTable> = {
  en: { espeakVoice: 'en-us', phonemizer: 'gruut', substitutions: ENGLISH_SUBSTITUTIONS },
  es: { espeakVoice: 'es', phonemizer: 'espeak', substitutions: { ...LOANWORD_SUBSTITUTIONS, ɹ: 'ɾ', v: 'b', z: 's' } },
  fr: { espeakVoice: 'fr', phonemizer: 'gruut', substitutions: { ...LOANWORD_SUBSTITUTIONS, ɹ: 'ʁ', r: 'ʁ' } },
  it: { espeakVoice: 'it', phonemizer: 'gruut', substitutions: { ...LOANWORD_SUBSTITUTIONS, ɹ: 'r', ɾ: 'r' } },
};
