/**
 * Upper bounds of glyph advances in em: the app's heaviest font for Latin, bold system fonts for other scripts.
 * The first match applies.
 */
const GLYPH_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ .,:;'’!ijl()]/, 0.35],
  [/[Iftr/-]/, 0.46],
  [/[MWmw]/, 0.91],
  [/[a-z]/, 0.61],
  [/[0-9BCEFJLPRSTZ]/, 0.67],
  [/[OQ]/, 0.77],
  [/[A-Z]/, 0.74],
  [/[\u0590-\u06ff]/, 0.8],
  [/[\u0021-\u052f\u1100-\u11ff\u2e80-\u9fff]/, 1.05],
];
const DEFAULT_GLYPH_WIDTH_EM = 1.35;

const NON_LATIN_PATTERN = /[\u0590-\u1dff\u2e80-\uffff]/;
const LATIN_LINE_HEIGHT_RATIO = 1.2;
const NON_LATIN_LINE_HEIGHT_RATIO = 1.4;

const SIZE_STEP = 2;
const DEFAULT_MIN_SIZE = 12;
const MIN_READABLE_SIZE = 26;
/** A word is split across lines only if keeping it whole needs less than this ratio of `maxSize`. */
const MIN_WHOLE_WORD_RATIO = 0.18;
/** One line is preferred while it keeps this ratio of the size that wrapping allows. */
const MIN_SINGLE_LINE_RATIO = 0.65;
/** Spaces, and the scripts that wrap between any two characters. */
const BREAK_PATTERN = /[ \u0e00-\u0e7f\u2e80-\u9fff]/;

export interface TextBox {
  width: number;
  height: number;
  maxSize: number;
  /** Text that does not fit at this size is for the caller to truncate. */
  minSize?: number;
}

function getGlyphWidthEm(character: string): number {
  const baseCharacter = character.normalize('NFD').charAt(0);
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(baseCharacter))?.[1] ?? DEFAULT_GLYPH_WIDTH_EM;
}

/** Returns an upper estimate of the width of `text` on one line, in the unit of `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((widthEm, character) => widthEm + getGlyphWidthEm(character), 0) * fontSize;
}

export function getLineHeightRatio(text: string): number {
  return NON_LATIN_PATTERN.test(text) ? NON_LATIN_LINE_HEIGHT_RATIO : LATIN_LINE_HEIGHT_RATIO;
}

function countLines(wordWidthsEm: number[], lineWidthEm: number): number {
  const spaceWidthEm = getGlyphWidthEm(' ');
  let lineCount = 0;
  let remainingEm = 0;
  for (const wordWidthEm of wordWidthsEm) {
    if (spaceWidthEm + wordWidthEm <= remainingEm) {
      remainingEm -= spaceWidthEm + wordWidthEm;
    } else if (wordWidthEm <= lineWidthEm) {
      lineCount += 1;
      remainingEm = lineWidthEm - wordWidthEm;
    } else {
      // Each line of a split word can end up to one glyph short.
      lineCount += Math.ceil(wordWidthEm / Math.max(1, lineWidthEm - DEFAULT_GLYPH_WIDTH_EM));
      remainingEm = 0;
    }
  }
  return lineCount;
}

function fitWrappedFontSize(text: string, { width, height, maxSize, minSize = DEFAULT_MIN_SIZE }: TextBox): number {
  const wordWidthsEm = text.split(' ').map((word) => estimateTextWidth(word, 1));
  const lineHeightRatio = getLineHeightRatio(text);
  const wholeWordSize = Math.min(...text.split(BREAK_PATTERN).map((word) => fitLineFontSize(word, width, maxSize)));
  const largestSize = Math.max(wholeWordSize, MIN_READABLE_SIZE, maxSize * MIN_WHOLE_WORD_RATIO);
  for (let size = largestSize; size > minSize; size -= SIZE_STEP) {
    if (countLines(wordWidthsEm, width / size) * size * lineHeightRatio <= height) return size;
  }
  return minSize;
}

/** Returns a font size at which `text` fits `box`, on one line or wrapped. It needs no layout pass. */
export function fitFontSize(text: string, box: TextBox): number {
  const wrappedSize = fitWrappedFontSize(text, box);
  const lineSize = fitLineFontSize(text, box.width, wrappedSize);
  return lineSize >= Math.max(wrappedSize * MIN_SINGLE_LINE_RATIO, MIN_READABLE_SIZE) ? lineSize : wrappedSize;
}

/** Returns the largest font size, up to `maxSize`, at which `text` fits `width` on one line. */
export function fitLineFontSize(text: string, width: number, maxSize: number): number {
  return Math.min(maxSize, Math.floor(width / estimateTextWidth(text, 1)));
}
