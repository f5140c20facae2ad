import { ENGLISH_PHONEMES } from '../../../tests/support/test-voice';
import { phonemizeText } from './phonemize';

const ENGLISH_VOICE = { language: 'en', phonemes: ENGLISH_PHONEMES };

function buildVoice(language, phonemes) {
  return { language, phonemes: `_ ^ $ # ${phonemes}`.split(' ') };
}

/** Returns the phonemes without stress marks, with a space between words and ` | ` between sentences. */
function transcribeText(text, voice = ENGLISH_VOICE) {
  const sentences = phonemizeText(text, voice).map((phonemes) => phonemes.join('').replaceAll('#', ' ').trim());
  return sentences.join(' | ').replace(/[ˈˌ]/g, '');
}

test('reads each character of a spelled code, with pauses and no "dash"', () => {
  expect(transcribeText('A-0-4-2')).toBe('eɪ · zɪɹoʊ · fɔɹ · tu ··');
});

test('reads the last A of a code as a letter', () => {
  expect(transcribeText('1-A go')).toBe('wʌn · eɪ · ɡoʊ ··');
});

test('adds no pause to a hyphenated name', () => {
  expect(transcribeText('Anne-Marie')).toBe('ænmɚi ··');
});

test('keeps the pause after an initial', () => {
  expect(transcribeText('Maria S., please')).toBe('mɚiə ɛs · pliz ··');
});

test('splits sentences', () => {
  expect(transcribeText('Hello! Room 2')).toBe('həloʊ ·· | ɹum tu ··');
});

test.each([
  ['nurse', 'nɚs'],
  ['water', 'wɔtɚ'],
  ['button', 'bʌtən'],
  ['roses', 'ɹoʊzɪz'],
  ['judge', 'd͡ʒʌd͡ʒ'],
])("maps %s to the English voice's phonemes", (word, expected) => {
  expect(transcribeText(word)).toBe(`${expected} ··`);
});

test('keeps a diphthong and an affricate as one phoneme each', () => {
  expect(phonemizeText('H', ENGLISH_VOICE)[0].slice(0, 3)).toEqual(['ˈ', 'eɪ', 't͡ʃ']);
});

test.each([
  ['phoneme input', '[[h@loU]]', 'h@loU'],
  ['SSML', 'Ana <audio> Lee', 'Ana audio Lee'],
  ['a command', 'Ana \u000150S Lee', 'Ana 50S Lee'],
])('reads %s as text', (_markup, text, plainText) => {
  expect(transcribeText(text)).toBe(transcribeText(plainText));
});

test('does not read out a mark that follows a space', () => {
  expect(transcribeText('Room 2 !')).toBe('ɹum tu ··');
});

test('returns no sentence for punctuation alone', () => {
  expect(phonemizeText('... !', ENGLISH_VOICE)).toEqual([]);
});

test("attaches punctuation to its word for a voice trained on eSpeak's phonemes", () => {
  expect(transcribeText('Ana, sala 2', buildVoice('es', ', . a n s l d ð o'))).toBe('ana, sala ðos.');
});

test('keeps the nasal vowels of a French voice', () => {
  expect(transcribeText('Jean', buildVoice('fr', '· ʒ a ɑ̃'))).toBe('ʒɑ̃ ··');
});

test('replaces the vowels that an Italian voice lacks', () => {
  expect(transcribeText('si rechi', buildVoice('it', ', . s i r ɛ k'))).toBe('si rɛki .');
});
