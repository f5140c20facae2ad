import { compareLabels, foldText, normalizeText } from './text';

test('collapses whitespace and control characters', () => {
  expect(normalizeText(' Ana\t\u0000 Lima\n')).toBe('Ana Lima');
});

test('composes decomposed accents', () => {
  expect(normalizeText('Jose\u0301')).toBe('Jos\u00e9');
});

test('folds case and diacritics', () => {
  expect(foldText('  JOÃO  Ávila')).toBe('joao avila');
});

test('sorts numbers within labels by value', () => {
  expect(['Room 10', 'room 2'].sort(compareLabels)).toEqual(['room 2', 'Room 10']);
});
