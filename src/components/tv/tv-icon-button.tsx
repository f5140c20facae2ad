import { StyleSheet } from 'react-native';

import { colors, DISABLED_OPACITY, MIN_TOUCH_SIZE, tvRadii } from '@/theme';

import type { IconName } from '../icon';
import { TvPressable } from './tv-pressable';
import { TvIcon } from './tv-text';

interface TvIconButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The touch equivalent of a remote key. Its size is in points, so it stays a full touch target at any scale. */
export function TvIconButton({ icon, label, isDisabled, onPress }: TvIconButtonProps) {
  return (
    <TvPressable
      aria-label={label}
      isDisabled={isDisabled}
      radius={tvRadii.pill}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <TvIcon name={icon} />
    </TvPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
