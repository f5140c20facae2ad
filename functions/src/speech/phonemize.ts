import { phonemizeToString } from 'piper-phonemize';

import { removeSpeechMarkup } from '@/domain/speech-text';

import { LANGUAGE_TABLES } from './phoneme-tables';
import { FRAMING_PHONEMES, WORD_SEPARATOR } from './tokens';
import type { VoiceManifest } from './voice-store';

type VoicePhonemes = Pick<VoiceManifest, 'language' | 'phonemes'>;

/** Single characters joined by hyphens, such as `A-0-4-2`. */
const SPELLED_CODE_PATTERN = /(?<![\p{L}\p{N}-])[\p{L}\p{N}](?:-[\p{L}\p{N}])+(?![\p{L}\p{N}-])/gu;
const TIE_BAR = '\u0361';
/** gruut's voices for English and French have this one pause, which they double at the end of a sentence. */
const PAUSE = '·';

/** Returns `text` in the form that eSpeak reads as intended. */
function prepareText(text: string): string {
  return (
    removeSpeechMarkup(text)
      // eSpeak reads a mark that follows no word by its name: "exclamation".
      .replace(/ (?=[,.:;!?])/g, '')
      .replace(/^[,.:;!?]+/, '')
      // eSpeak reads the hyphens as "dash" or "minus", and a last "A" with no comma after it as the article.
      .replace(SPELLED_CODE_PATTERN, (code) => `${code.replaceAll('-', ', ')},`)
      .replace(/,([,.:;!?])/g, '$1')
      // eSpeak drops the pause of a comma that follows an initial's period.
      .replaceAll('.,', ',')
  );
}

/** Returns the voice's phonemes for each sequence in eSpeak's IPA. */
function buildPhonemeMap({ language, phonemes }: VoicePhonemes): Map<string, string[]> {
  const phonemeMap = new Map<string, string[]>([
    [',', [PAUSE]],
    ['.', [PAUSE, PAUSE]],
  ]);
  for (const [sequence, replacement] of Object.entries(LANGUAGE_TABLES[language].substitutions)) {
    phonemeMap.set(sequence, replacement.split(' '));
  }
  for (const phoneme of phonemes) {
    if (!FRAMING_PHONEMES.includes(phoneme)) phonemeMap.set(phoneme.replace(TIE_BAR, ''), [phoneme]);
  }
  return phonemeMap;
}

/** Returns the words of `sentenceIpa`, with `,` and `.` as the only punctuation and a `.` at the end. */
function splitWords(sentenceIpa: string, { language }: VoicePhonemes): string[] {
  const sentence = `${sentenceIpa.replace(/[\s,.:;!?]+$/, '')}.`.replace(/[:;]/g, ',');
  // gruut makes each punctuation mark a word; eSpeak attaches it to the word before.
  const isPunctuationSeparate = LANGUAGE_TABLES[language].phonemizer === 'gruut';
  return (isPunctuationSeparate ? sentence.replace(/[,.]/g, ' $&') : sentence).split(' ');
}

/** Converts by longest match, and skips what has no entry, such as the length mark `ː`. */
function convertWord(wordIpa: string, phonemeMap: Map<string, string[]>): string[] {
  const phonemes: string[] = [];
  let startIndex = 0;
  while (startIndex < wordIpa.length) {
    let endIndex = wordIpa.length;
    while (endIndex > startIndex + 1 && !phonemeMap.has(wordIpa.slice(startIndex, endIndex))) endIndex -= 1;
    phonemes.push(...(phonemeMap.get(wordIpa.slice(startIndex, endIndex)) ?? []));
    startIndex = endIndex;
  }
  return phonemes;
}

/** Returns the phonemes of each sentence of `text` that has something to pronounce. */
export function phonemizeText(text: string, voice: VoicePhonemes): string[][] {
  const phonemeMap = buildPhonemeMap(voice);
  const sentencesIpa = phonemizeToString(prepareText(text), LANGUAGE_TABLES[voice.language].espeakVoice) ?? [];
  return sentencesIpa
    .filter((sentenceIpa) => /\p{L}/u.test(sentenceIpa))
    .map((sentenceIpa) =>
      splitWords(sentenceIpa, voice)
        .map((wordIpa) => convertWord(wordIpa, phonemeMap).filter((phoneme) => voice.phonemes.includes(phoneme)))
        .filter((wordPhonemes) => wordPhonemes.length > 0)
        .flatMap((wordPhonemes) => [...wordPhonemes, WORD_SEPARATOR]),
    );
}
