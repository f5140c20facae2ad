import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useLocale, type Locale } from '@/i18n';
import { colors, fontFamilies, radii, spacing } from '@/theme';

import { AppText } from './app-text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** The direction of the typed text. The default is that of the app's language. */
  direction?: Locale['direction'];
  hint?: string;
  errorMessage?: string;
  startAccessory?: ReactNode;
  endAccessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const locale = useLocale();
  const {
    label,
    isLabelHidden,
    direction = locale.direction,
    hint,
    errorMessage,
    startAccessory,
    endAccessory,
    onFocus,
    onBlur,
    ...inputProps
  } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="caption">{label}</AppText>}
      <View style={[styles.frame, isFocused && styles.focusedFrame, !!errorMessage && styles.invalidFrame]}>
        {startAccessory && <View style={styles.startAccessory}>{startAccessory}</View>}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          // TextInput has no `start` alignment.
          style={[
            styles.input,
            { textAlign: direction === 'rtl' ? 'right' : 'left' },
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {endAccessory}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" weight="semibold" color="error">
          {errorMessage}
        </AppText>
      ) : (
        !!hint && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focusedFrame: { borderColor: colors.textPrimary },
  invalidFrame: { borderColor: colors.error },
  startAccessory: { paddingStart: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: spacing.md,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
    // The frame shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 88, verticalAlign: 'top' },
});
