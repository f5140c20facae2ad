import { colors, type ColorName } from '@/theme';

/** The colors that `Button` and `TvButton` share. */
export const BUTTON_VARIANTS = {
  primary: { backgroundColor: colors.accent, borderColor: colors.accent, foreground: 'accentForeground' },
  secondary: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary, foreground: 'accentForeground' },
  outline: { backgroundColor: 'transparent', borderColor: colors.outline, foreground: 'textPrimary' },
  destructive: { backgroundColor: colors.error, borderColor: colors.error, foreground: 'accentForeground' },
} satisfies Record<string, { backgroundColor: string; borderColor: string; foreground: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
