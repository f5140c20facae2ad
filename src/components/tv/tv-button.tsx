import { ActivityIndicator, View } from 'react-native';

import { colors, tvRadii } from '@/theme';

import { BUTTON_VARIANTS, type ButtonVariant } from '../button-variants';
import { createTvStyles } from './tv-canvas';
import { TvPressable, type TvPressableProps } from './tv-pressable';
import { TvText } from './tv-text';

interface TvButtonProps extends Pick<TvPressableProps, 'hasPreferredFocus' | 'style'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. The button keeps its focus. */
  isBusy?: boolean;
}

export function TvButton({ label, onPress, variant = 'primary', isBusy, ...props }: TvButtonProps) {
  const styles = useStyles();
  const { foreground, ...variantStyle } = BUTTON_VARIANTS[variant];
  return (
    <TvPressable
      aria-label={label}
      aria-busy={isBusy}
      radius={tvRadii.pill}
      onPress={() => !isBusy && onPress()}
      {...props}
    >
      <View style={[styles.button, variantStyle]}>
        {isBusy && <ActivityIndicator color={colors[foreground]} />}
        <TvText size={30} weight="extrabold" color={foreground} isLabel isCentered style={styles.label}>
          {label}
        </TvText>
      </View>
    </TvPressable>
  );
}

const useStyles = createTvStyles({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    minHeight: 96,
    paddingHorizontal: 48,
    borderWidth: 3,
    borderRadius: tvRadii.pill,
  },
  label: { flexShrink: 1 },
});
