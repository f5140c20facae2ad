/** The engine takes one code point a phoneme. A voice has phonemes such as `aɪ`, so each gets a private-use one. */
const FIRST_PRIVATE_USE_CODE_POINT = 0xe000;

/** The engine looks these up by name to frame each sentence: blank, start and end. */
export const FRAMING_PHONEMES = ['_', '^', '$'];
export const WORD_SEPARATOR = '#';

export function getPhonemeCodePoint(phonemeId: number): number {
  return FIRST_PRIVATE_USE_CODE_POINT + phonemeId;
}

/** Returns the engine's tokens.txt for `phonemes`, which is indexed by id. */
export function buildTokensFile(phonemes: string[]): string {
  const lines = phonemes.map((phoneme, id) => {
    const token = FRAMING_PHONEMES.includes(phoneme) ? phoneme : String.fromCodePoint(getPhonemeCodePoint(id));
    return `${token} ${id}\n`;
  });
  return lines.join('');
}
