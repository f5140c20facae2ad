import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '@/theme';

import { AppText } from './app-text';
import { BUTTON_VARIANTS, type ButtonVariant } from './button-variants';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ActionProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface ButtonProps extends ActionProps {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, disabled, variant = 'primary', icon, isBusy, style }: ButtonProps) {
  const { foreground, ...variantStyle } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, variantStyle, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="button" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ label, icon, color, ...props }: ActionProps & { icon: IconName; color?: ColorName }) {
  return (
    <Touchable aria-label={label} style={styles.touchTarget} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

export function LinkButton({ label, ...props }: ActionProps) {
  return (
    <Touchable style={styles.touchTarget} {...props}>
      <AppText weight="semibold" color="link" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
  touchTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
