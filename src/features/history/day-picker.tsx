import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { getStartOfOffsetDayMs } from '@/domain/unit-time';
import { useLocale } from '@/i18n';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { formatShortDate } from '@/time-format';

import { CalendarSheet, type DaySelectionProps } from './calendar-sheet';
import { PeriodStepper } from './period-stepper';

export function DayPicker(props: DaySelectionProps) {
  const { timezone, todayStartMs, dayStartMs, onSelect } = props;
  const { t, language } = useLocale();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function getDayLabel(): string {
    if (dayStartMs === todayStartMs) return t('history.today');
    if (dayStartMs === getStartOfOffsetDayMs(todayStartMs, timezone, -1)) return t('history.yesterday');
    return formatShortDate(dayStartMs, timezone, language);
  }

  return (
    <PeriodStepper
      previousLabel={t('history.previousDay')}
      nextLabel={t('history.nextDay')}
      hasNext={dayStartMs < todayStartMs}
      onStep={(offset) => onSelect(getStartOfOffsetDayMs(dayStartMs, timezone, offset))}
    >
      <Touchable
        aria-label={`${getDayLabel()}. ${t('history.chooseDay')}`}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.dayButton}
      >
        <Icon name="calendar-outline" size={18} color="textSecondary" />
        <AppText weight="semibold" isCentered style={styles.dayLabel}>
          {getDayLabel()}
        </AppText>
      </Touchable>
      {isCalendarOpen && <CalendarSheet {...props} onClose={() => setIsCalendarOpen(false)} />}
    </PeriodStepper>
  );
}

const styles = StyleSheet.create({
  dayButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  dayLabel: { flexShrink: 1 },
});
