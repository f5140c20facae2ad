import { colors } from './theme';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(colors[foreground]), getLuminance(colors[background])];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const SURFACES = ['background', 'surface', 'surfaceRaised'];

test.each([
  ...combineColors(['textPrimary', 'textSecondary', 'accent', 'warning'], SURFACES),
  ['accentForeground', 'accent'],
])('customer-facing %s on %s has 7:1 contrast', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(7);
});

test.each([
  ...combineColors(['success', 'error', 'link'], SURFACES),
  ...combineColors(['textPrimary', 'textSecondary'], ['border']),
  ...combineColors(['textPrimary', 'error'], ['errorSurface']),
  ...combineColors(['textPrimary', 'warning'], ['warningSurface']),
])('%s on %s has 4.5:1 contrast', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
});

test.each(SURFACES)('a control outline on %s has 3:1 contrast', (background) => {
  expect(getContrastRatio('outline', background)).toBeGreaterThanOrEqual(3);
});
