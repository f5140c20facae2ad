import { useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/services/services-context';
import { colors, PRESSED_OPACITY, tvFocus, tvRadii } from '@/theme';

import { useFocusScope } from './focus-scope';
import { createTvStyles, useTvCanvas } from './tv-canvas';

export interface TvPressableProps extends AccessibilityProps {
  onPress?: () => void;
  onFocusChange?: (isFocused: boolean) => void;
  /** Takes focus when it mounts or turns true. */
  hasPreferredFocus?: boolean;
  /** The corner radius in canvas pixels. */
  radius?: number;
  hasOutline?: boolean;
  /** Takes neither presses nor focus, as in an inactive FocusScope. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

const OUTLINE_EXTENT = tvFocus.outlineWidth + tvFocus.outlineOffset;

/** A control that the D-pad can focus. It keeps its own focus state, so a move renders only two controls. */
export function TvPressable(props: TvPressableProps) {
  const {
    onFocusChange,
    hasPreferredFocus,
    radius = tvRadii.card,
    hasOutline = true,
    isDisabled,
    style,
    children,
    ...rest
  } = props;
  const { remoteControl, formFactor } = useServices();
  const { isActive, registry } = useFocusScope();
  const isEnabled = isActive && !isDisabled;
  const { scale } = useTvCanvas();
  const styles = useStyles();
  const controlId = useId();
  const viewRef = useRef<View>(null);
  const isTv = formFactor === 'tv';
  const [isFocused, setIsFocused] = useState(false);
  // `hasTVPreferredFocus` works before the native screen is attached, but on Android it overrides `focusable`.
  const [hasInitialFocus] = useState(isTv && isEnabled && hasPreferredFocus);

  // A control that is disabled while it has focus may get no blur event.
  if (isFocused && !isEnabled) setIsFocused(false);

  useEffect(() => {
    if (hasPreferredFocus) registry.preferControl(controlId);
  }, [hasPreferredFocus, registry, controlId]);

  useEffect(() => {
    if (!isEnabled) return;
    return registry.addControl(controlId, () => viewRef.current && remoteControl.requestFocus(viewRef.current));
  }, [isEnabled, registry, controlId, remoteControl]);

  function changeFocus(hasFocus: boolean): void {
    if (hasFocus && isEnabled) registry.recordFocus(controlId);
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <Pressable
      ref={viewRef}
      role="button"
      disabled={!isEnabled}
      focusable={isEnabled}
      tabIndex={isEnabled ? 0 : -1}
      hasTVPreferredFocus={hasInitialFocus}
      onFocus={() => changeFocus(true)}
      onBlur={() => changeFocus(false)}
      style={({ pressed }) => [
        isTv && styles.noPlatformOutline,
        { borderRadius: radius * scale },
        style,
        pressed && styles.pressed,
      ]}
      {...rest}
    >
      {children}
      {isTv && isFocused && hasOutline && (
        <View testID="focus-outline" style={[styles.outline, { borderRadius: (radius + OUTLINE_EXTENT) * scale }]} />
      )}
    </Pressable>
  );
}

const useStyles = createTvStyles({
  noPlatformOutline: { outlineWidth: 0, outlineStyle: 'solid' },
  pressed: { opacity: PRESSED_OPACITY },
  outline: {
    position: 'absolute',
    top: -OUTLINE_EXTENT,
    bottom: -OUTLINE_EXTENT,
    start: -OUTLINE_EXTENT,
    end: -OUTLINE_EXTENT,
    borderWidth: tvFocus.outlineWidth,
    borderColor: colors.textPrimary,
    pointerEvents: 'none',
  },
});
