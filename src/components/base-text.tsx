import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { isolateText, useLocale } from '@/i18n';
import { colors, fontFamilies, type ColorName, type FontWeight } from '@/theme';

export interface BaseTextProps extends TextProps {
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
}

const LABEL_TRACKING_RATIO = 0.06;

/** Greek, Cyrillic, Arabic, Indic and East Asian scripts, which the bundled font lacks. */
const NON_LATIN_PATTERN = /[\u0370-\u1dff\u2e80-\ud7ff]/;
const SYSTEM_FONT_WEIGHTS = { regular: '400', semibold: '600', extrabold: '800' } as const;

/** A fallback glyph ignores the weight of a bundled font file, so non-Latin text uses the system font throughout. */
function getFontStyle(weight: FontWeight, children: ReactNode): TextStyle {
  const isNonLatin = typeof children === 'string' && NON_LATIN_PATTERN.test(children);
  return isNonLatin ? { fontWeight: SYSTEM_FONT_WEIGHTS[weight] } : { fontFamily: fontFamilies[weight] };
}

interface FontProps {
  fontSize: number;
  lineHeight: number;
  /** Uppercase with letter spacing. */
  isLabel?: boolean;
}

/** The font, color and direction rules that `AppText` and `TvText` share. */
export function BaseText({
  color = 'textPrimary',
  weight = 'regular',
  isCentered,
  fontSize,
  lineHeight,
  isLabel,
  style,
  children,
  ...props
}: BaseTextProps & FontProps) {
  const { direction } = useLocale();
  const isRtl = direction === 'rtl';
  const textStyle: TextStyle = {
    color: colors[color],
    ...getFontStyle(weight, children),
    fontSize,
    lineHeight,
    fontVariant: ['tabular-nums'],
    writingDirection: direction,
    textAlign: isCentered ? 'center' : undefined,
    textTransform: isLabel ? 'uppercase' : undefined,
    // Letter spacing breaks the joins of Arabic script.
    letterSpacing: isLabel && !isRtl ? fontSize * LABEL_TRACKING_RATIO : undefined,
  };
  return (
    <Text style={[textStyle, style]} {...props}>
      {isRtl && typeof children === 'string' ? isolateText(children) : children}
    </Text>
  );
}
