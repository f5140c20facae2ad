import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  startIcon?: IconName;
  endIcon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, accessibilityLabel = label, startIcon, endIcon, ...props }: ChipProps) {
  return (
    <Touchable aria-label={accessibilityLabel} style={styles.touchTarget} {...props}>
      <View style={styles.chip}>
        {startIcon && <Icon name={startIcon} size={17} />}
        <AppText
          variant="caption"
          weight="semibold"
          color="textPrimary"
          numberOfLines={1}
          // The end of a room's label often holds its number.
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </AppText>
        {endIcon && <Icon name={endIcon} size={17} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  label: { flexShrink: 1 },
});
