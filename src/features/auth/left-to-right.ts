/** View props that keep Latin input in order in a right-to-left language. Yoga reads the style, the web reads `dir`. */
export const LEFT_TO_RIGHT_PROPS = { style: { direction: 'ltr' }, dir: 'ltr' } as const;
