import { useState } from 'react';
import { View } from 'react-native';

import { createTvStyles } from '@/components/tv/tv-canvas';
import { TvIconButton } from '@/components/tv/tv-icon-button';
import { useContentSize } from '@/components/tv/tv-screen';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { useRemoteKeys } from '@/components/tv/use-remote-control';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';
import { colors, tvRadii } from '@/theme';

import { RowTitle, SettingRow, useRowStyle, type RowTitleProps } from './setting-row';

interface StepperRowProps<Value> extends RowTitleProps {
  options: readonly Value[];
  value: Value;
  valueText: string;
  onChange: (value: Value) => void;
  /** Draws a bar filled to this ratio, from 0 to 1. */
  meterRatio?: number;
  hasPreferredFocus?: boolean;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function StepperValue({ valueText, meterRatio }: { valueText: string; meterRatio?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.value}>
      {meterRatio !== undefined && (
        <View style={styles.meterTrack}>
          <View style={[styles.meterFill, { width: `${meterRatio * 100}%` }]} />
        </View>
      )}
      <TvText size={31} weight="semibold" isCentered style={styles.valueText}>
        {valueText}
      </TvText>
    </View>
  );
}

/** Chooses one of `options`: with the left and right keys on a TV, and with two buttons by touch. */
export function StepperRow<Value>(props: StepperRowProps<Value>) {
  const { options, value, valueText, onChange, meterRatio, hasPreferredFocus, ...titleProps } = props;
  const { t, direction } = useLocale();
  const { formFactor } = useServices();
  const { isNarrow } = useContentSize();
  const styles = useStyles();
  const rowStyle = useRowStyle();
  const [isFocused, setIsFocused] = useState(false);
  const index = options.indexOf(value);
  const isFirst = index === 0;
  const isLast = index === options.length - 1;

  function stepValue(offset: number): void {
    const option = options[index + offset];
    if (option !== undefined) onChange(option);
  }

  useRemoteKeys((key) => {
    const forwardKey = direction === 'rtl' ? 'left' : 'right';
    if (key === 'left' || key === 'right') stepValue(key === forwardKey ? 1 : -1);
  }, isFocused);

  if (formFactor === 'touch') {
    const setting = titleProps.label;
    return (
      <View style={[rowStyle, isNarrow && styles.narrowRow]}>
        <RowTitle {...titleProps} />
        <View style={[styles.stepper, !isNarrow && styles.touchStepper]}>
          <TvIconButton
            icon="chevron-back"
            label={t('settings.decrease', { setting })}
            isDisabled={isFirst}
            onPress={() => stepValue(-1)}
          />
          <StepperValue valueText={valueText} meterRatio={meterRatio} />
          <TvIconButton
            icon="chevron-forward"
            label={t('settings.increase', { setting })}
            isDisabled={isLast}
            onPress={() => stepValue(1)}
          />
        </View>
      </View>
    );
  }

  // OK cycles through the options, except on a meter, where that would jump from the maximum to 0.
  const cycleValue = () => stepValue(isLast && meterRatio === undefined ? -index : 1);
  return (
    <SettingRow
      role="slider"
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={(event) => stepValue(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
      hasPreferredFocus={hasPreferredFocus}
      onFocusChange={setIsFocused}
      onPress={cycleValue}
      style={isNarrow && styles.narrowRow}
      {...titleProps}
    >
      <View style={[styles.stepper, !isNarrow && styles.remoteStepper]}>
        <TvIcon name="chevron-back" size={32} color={isFirst ? 'outline' : 'textPrimary'} />
        <StepperValue valueText={valueText} meterRatio={meterRatio} />
        <TvIcon name="chevron-forward" size={32} color={isLast ? 'outline' : 'textPrimary'} />
      </View>
    </SettingRow>
  );
}

const useStyles = createTvStyles({
  narrowRow: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 24 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  remoteStepper: { width: 500 },
  touchStepper: { width: 590 },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 16 },
  valueText: { minWidth: 64, flexShrink: 1 },
  meterTrack: { flex: 1, height: 12, marginStart: 12, borderRadius: tvRadii.pill, backgroundColor: colors.border },
  meterFill: { height: 12, borderRadius: tvRadii.pill, backgroundColor: colors.accent },
});
