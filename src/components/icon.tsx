import Ionicons from '@expo/vector-icons/Ionicons';

import { useLocale } from '@/i18n';
import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const DIRECTIONAL_ICON_PATTERN = /-(back|forward)|^log-out/;

/** A decorative icon. Directional icons are mirrored in right-to-left layouts. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  const isMirrored = useLocale().direction === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
