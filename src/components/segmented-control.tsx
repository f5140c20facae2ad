import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              weight="semibold"
              color={isSelected ? 'accentForeground' : 'textPrimary'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: spacing.xs,
    borderColor: colors.surfaceRaised,
  },
  selectedSegment: { backgroundColor: colors.textPrimary },
});
