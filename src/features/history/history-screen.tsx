import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/search-field';
import { useWindowClass } from '@/components/use-window-class';
import type { Unit } from '@/domain/documents';
import { getStartOfDayMs, MINUTE_MS } from '@/domain/unit-time';
import { useServerNow } from '@/features/connection/server-clock';
import { UnitTabScreen } from '@/features/units/unit-tab-screen';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { DayPicker } from './day-picker';
import { DayTicketList } from './day-ticket-list';

function UnitHistory({ unit }: { unit: Unit }) {
  const { t } = useLocale();
  const isWide = useWindowClass() !== 'phone';
  const todayStartMs = getStartOfDayMs(useServerNow(MINUTE_MS), unit.timezone);
  // Null follows today across midnight.
  const [earlierDayMs, setEarlierDayMs] = useState<number | null>(null);
  const [searchText, setSearchText] = useState('');
  const dayStartMs = getStartOfDayMs(earlierDayMs ?? todayStartMs, unit.timezone);

  return (
    <>
      <View style={[styles.controls, isWide && styles.wideControls]}>
        <View style={isWide && styles.wideControl}>
          <DayPicker
            timezone={unit.timezone}
            todayStartMs={todayStartMs}
            dayStartMs={dayStartMs}
            onSelect={(startMs) => setEarlierDayMs(startMs < todayStartMs ? startMs : null)}
          />
        </View>
        <View style={isWide && styles.wideControl}>
          <SearchField label={t('queue.waiting.search')} value={searchText} onChangeText={setSearchText} />
        </View>
      </View>
      <DayTicketList key={dayStartMs} unit={unit} dayStartMs={dayStartMs} searchText={searchText} />
    </>
  );
}

export function HistoryScreen() {
  const { t } = useLocale();
  return <UnitTabScreen title={t('common.tabs.history')}>{(unit) => <UnitHistory unit={unit} />}</UnitTabScreen>;
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.md },
  wideControls: { flexDirection: 'row', alignItems: 'center' },
  wideControl: { flex: 1 },
});
