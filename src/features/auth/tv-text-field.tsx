import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { createTvStyles } from '@/components/tv/tv-canvas';
import { TvPressable } from '@/components/tv/tv-pressable';
import { TvText } from '@/components/tv/tv-text';
import { colors } from '@/theme';

import type { Credentials } from './credential-schemas';
import { LEFT_TO_RIGHT_PROPS } from './left-to-right';

interface TvTextFieldProps {
  control: Control<Credentials>;
  name: keyof Credentials;
  label: string;
  isMasked?: boolean;
  isEditing: boolean;
  hasPreferredFocus: boolean;
  onPress: () => void;
}

/** Shows a form value and opens the on-screen keyboard. It is not a TextInput, which would capture the D-pad. */
export function TvTextField({ control, name, label, isMasked, isEditing, ...props }: TvTextFieldProps) {
  const styles = useStyles();
  const value = useWatch({ control, name });
  const text = isMasked ? '•'.repeat(value.length) : value;
  return (
    <View style={styles.field}>
      <TvText aria-hidden size={28} weight="semibold" color="textSecondary">
        {label}
      </TvText>
      <TvPressable aria-label={label} aria-valuetext={text} style={styles.frame} {...props}>
        <View {...LEFT_TO_RIGHT_PROPS} style={[LEFT_TO_RIGHT_PROPS.style, styles.content]}>
          <TvText size={34} numberOfLines={1} ellipsizeMode="head" style={styles.value}>
            {text}
          </TvText>
          {isEditing && <View style={styles.caret} />}
        </View>
      </TvPressable>
    </View>
  );
}

const useStyles = createTvStyles({
  field: { gap: 18 },
  frame: { justifyContent: 'center', height: 92, backgroundColor: colors.surfaceRaised },
  content: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 28 },
  value: { flexShrink: 1 },
  caret: { width: 5, height: 38, backgroundColor: colors.accent },
});
