export type KeyboardLayout = 'lowercase' | 'uppercase' | 'symbols';

const DIGIT_ROW = '1234567890';
const LETTER_ROWS = ['qwertyuiop', 'asdfghjkl-', 'zxcvbnm_.@'];

/** Each layout has four rows of ten keys, so a layout change leaves focus where it is. */
export const KEYBOARD_ROWS: Record<KeyboardLayout, string[]> = {
  lowercase: [DIGIT_ROW, ...LETTER_ROWS],
  uppercase: [DIGIT_ROW, ...LETTER_ROWS.map((row) => row.toUpperCase())],
  symbols: [DIGIT_ROW, '!?#$%&*+=/', '()[]{}<>\\|', '\'"`^~,;:.@'],
};
