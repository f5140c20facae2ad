import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A Pressable with the app's pressed and disabled feedback. Its role defaults to `button`. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        props.disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
