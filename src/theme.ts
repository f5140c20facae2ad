export const colors = {
  background: '#000000',
  surface: '#141416',
  surfaceRaised: '#1C1C1E',
  border: '#2A2A2E',
  /** Control outlines, tracks and inactive chart bars. */
  outline: '#6B6B73',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  textPrimary: '#FFFFFF',
  textSecondary: '#A7A7AE',
  accent: '#FFD400',
  accentForeground: '#141414',
  success: '#78BE3D',
  warning: '#FF9F1C',
  warningSurface: '#33210A',
  error: '#FF6369',
  errorSurface: '#3B1219',
  link: '#7AA2FF',
} as const;

export type ColorName = keyof typeof colors;

export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  semibold: 'AtkinsonHyperlegibleNext-SemiBold',
  extrabold: 'AtkinsonHyperlegibleNext-ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { card: 10, input: 12, sheet: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;

/** Window widths in points. */
export const breakpoints = { tablet: 700, desktop: 1024 } as const;
export const MAX_FORM_WIDTH = 560;

/** TV sizes are pixels on this canvas. `createTvStyles` scales them to the window. */
export const tvCanvas = { width: 1920, height: 1080, overscanRatio: 0.05 } as const;
export const tvRadii = { card: 20, input: 24, sheet: 32, pill: 999 } as const;
export const tvFocus = { outlineWidth: 6, outlineOffset: 4 } as const;
