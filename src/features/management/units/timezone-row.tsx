import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Divider, ListRow } from '@/components/list';
import { OptionRow } from '@/components/option-sheet';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/state-views';
import { HOUR_MS } from '@/domain/unit-time';
import { useServerNow } from '@/features/connection/server-clock';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { formatTimezone, formatUtcOffset, searchTimezones } from './timezones';

interface TimezoneRowProps {
  value: string;
  deviceTimezone: string;
  onChange: (timezone: string) => void;
}

function TimezoneSheet({ value, deviceTimezone, onChange, onClose }: TimezoneRowProps & { onClose: () => void }) {
  const { t } = useLocale();
  const nowMs = useServerNow(HOUR_MS);
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet isScrollable={false} title={t('management.unit.timezone')} onClose={onClose}>
      <SearchField
        autoFocus
        label={t('management.unit.searchTimezone')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        style={styles.list}
        keyboardShouldPersistTaps="handled"
        data={searchTimezones(searchText, [value, deviceTimezone])}
        keyExtractor={(timezone) => timezone}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('management.unit.noTimezone')}
            message={t('management.unit.noTimezoneHint')}
          />
        }
        renderItem={({ item: timezone }) => (
          <OptionRow
            option={{ value: timezone, label: formatTimezone(timezone), description: formatUtcOffset(timezone, nowMs) }}
            isSelected={timezone === value}
            onPress={() => {
              onClose();
              onChange(timezone);
            }}
          />
        )}
      />
    </Sheet>
  );
}

export function TimezoneRow(props: TimezoneRowProps) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('management.unit.timezone')}
        value={formatTimezone(props.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimezoneSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
});
