import { BaseText, type BaseTextProps } from './base-text';

const VARIANTS = {
  hero: { fontSize: 44, lineHeight: 52, weight: 'extrabold', maxFontSizeMultiplier: 1.3 },
  title: { fontSize: 28, lineHeight: 34, weight: 'extrabold', maxFontSizeMultiplier: 1.5 },
  heading: { fontSize: 21, lineHeight: 27, weight: 'extrabold' },
  body: { fontSize: 17, lineHeight: 23 },
  caption: { fontSize: 14, lineHeight: 19, color: 'textSecondary' },
  label: { fontSize: 13, lineHeight: 18, weight: 'extrabold', color: 'textSecondary', isLabel: true },
  button: { fontSize: 15, lineHeight: 20, weight: 'extrabold', isLabel: true, maxFontSizeMultiplier: 1.5 },
} as const;

/** Text on the staff screens. It follows the system font scale. */
export function AppText({ variant = 'body', ...props }: BaseTextProps & { variant?: keyof typeof VARIANTS }) {
  return <BaseText {...VARIANTS[variant]} {...props} />;
}
