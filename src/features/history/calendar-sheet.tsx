import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Touchable } from '@/components/touchable';
import { getStartOfOffsetDayMs } from '@/domain/unit-time';
import { useLocale } from '@/i18n';
import { colors, MIN_TOUCH_SIZE, radii } from '@/theme';
import { getLocalMoment } from '@/time-format';

import { PeriodStepper } from './period-stepper';

export interface DaySelectionProps {
  timezone: string;
  todayStartMs: number;
  /** The start of the selected local day. */
  dayStartMs: number;
  onSelect: (dayStartMs: number) => void;
}

const WEEKDAY_COUNT = 7;
/** The most weeks that a month touches. Every month draws that many, so its buttons stay where they are. */
const WEEK_COUNT = 6;
const MAX_FONT_SCALE = 1.3;

/** A month grid of the unit's local days. Days after today are disabled. */
export function CalendarSheet(props: DaySelectionProps & { onClose: () => void }) {
  const { timezone, todayStartMs, dayStartMs, onSelect, onClose } = props;
  const { t, language } = useLocale();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getLocalMoment(dayStartMs, timezone, language).startOf('month').add(monthOffset, 'months');
  const gridStartMs = month.clone().startOf('week').valueOf();
  const days = Array.from({ length: WEEK_COUNT * WEEKDAY_COUNT }, (_unused, dayIndex) =>
    getLocalMoment(getStartOfOffsetDayMs(gridStartMs, timezone, dayIndex), timezone, language),
  );

  function selectDay(startMs: number): void {
    onClose();
    onSelect(startMs);
  }

  return (
    <Sheet title={t('history.chooseDay')} onClose={onClose}>
      <PeriodStepper
        previousLabel={t('history.previousMonth')}
        nextLabel={t('history.nextMonth')}
        hasNext={month.isBefore(todayStartMs, 'month')}
        onStep={(offset) => setMonthOffset(monthOffset + offset)}
      >
        <AppText aria-live="polite" weight="semibold" isCentered>
          {month.format('MMMM YYYY')}
        </AppText>
      </PeriodStepper>
      <View style={styles.grid}>
        {days.slice(0, WEEKDAY_COUNT).map((day) => (
          <View key={day.day()} aria-hidden style={styles.weekday}>
            <AppText variant="label" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {day.format('dd')}
            </AppText>
          </View>
        ))}
        {days.map((day) => {
          const startMs = day.valueOf();
          if (!day.isSame(month, 'month')) return <View key={startMs} style={styles.cell} />;
          const isSelected = startMs === dayStartMs;
          return (
            <Touchable
              key={startMs}
              role="radio"
              aria-label={day.format('dddd D MMMM')}
              aria-checked={isSelected}
              disabled={startMs > todayStartMs}
              onPress={() => selectDay(startMs)}
              style={styles.cell}
            >
              <View style={[styles.circle, startMs === todayStartMs && styles.today, isSelected && styles.selected]}>
                <AppText
                  weight="semibold"
                  color={isSelected ? 'accentForeground' : 'textPrimary'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {day.date()}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Button label={t('history.today')} variant="outline" onPress={() => selectDay(todayStartMs)} />
    </Sheet>
  );
}

// Just under one seventh: a rounded-up width would wrap the seventh column.
const COLUMN_WIDTH = '14.28%';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: COLUMN_WIDTH, minHeight: 28 },
  cell: { width: COLUMN_WIDTH, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 42, height: 42, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
});
