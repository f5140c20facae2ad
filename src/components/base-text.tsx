import { Text, type TextProps, type TextStyle } from 'react-native';

import { isolateText, useLocale } from '@/i18n';
import { colors, fontFamilies, type ColorName, type FontWeight } from '@/theme';

export interface BaseTextProps extends TextProps {
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
}

const LABEL_TRACKING_RATIO = 0.06;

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
    fontFamily: fontFamilies[weight],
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
