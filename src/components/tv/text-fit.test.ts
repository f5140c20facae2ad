import { estimateTextWidth, fitFontSize, fitLineFontSize } from './text-fit';

const BOX = { width: 1600, height: 400, maxSize: 300 };

test('keeps the maximum size for a short text', () => {
  expect(fitFontSize('A42', BOX)).toBe(300);
});

test('shrinks a long word to keep it on one line', () => {
  const word = 'WOLFESCHLEGELSTEIN';

  expect(estimateTextWidth(word, fitFontSize(word, BOX))).toBeLessThanOrEqual(BOX.width);
});

test('splits a word that would be unreadable on one line', () => {
  expect(fitFontSize('W'.repeat(100), BOX)).toBe(54);
});

test('keeps a name and its initial on one line in a tall box', () => {
  const box = { width: 600, height: 600, maxSize: 300 };

  expect(estimateTextWidth('DANIEL O.', fitFontSize('DANIEL O.', box))).toBeLessThanOrEqual(box.width);
});

test('stops at minSize', () => {
  expect(fitFontSize('word '.repeat(500), { ...BOX, minSize: 26 })).toBe(26);
});

test('gives an accented letter the width of its base letter', () => {
  expect(estimateTextWidth('JOÃO', 100)).toBe(estimateTextWidth('JOAO', 100));
});

test('keeps the maximum size for an empty text', () => {
  expect(fitLineFontSize('', 100, 40)).toBe(40);
});
