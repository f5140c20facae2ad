import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import type { Ticket } from '@/domain/documents';
import { useLocale } from '@/i18n';
import { colors, radii, spacing } from '@/theme';
import { formatClockTime } from '@/time-format';

import { STATUS_COLORS } from './ticket-timeline';

interface HistoryRowProps {
  ticket: Ticket;
  servicePointLabel: string | undefined;
  timezone: string;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (ticketId: string) => void;
}

export function HistoryRow({ ticket, servicePointLabel, timezone, isFirst, isLast, onSelect }: HistoryRowProps) {
  const { t } = useLocale();
  const name = ticket.customer_name ?? t('common.noName');
  const status = t(`history.status.${ticket.status}`);
  const details = [formatClockTime(ticket.created_at, timezone), servicePointLabel].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={[ticket.code, name, status, details].join(', ')}
      onPress={() => onSelect(ticket.id)}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <AppText weight="extrabold" maxFontSizeMultiplier={1.3} style={styles.code}>
        {ticket.code}
      </AppText>
      <View style={styles.texts}>
        <AppText color={ticket.customer_name ? 'textPrimary' : 'textSecondary'} numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {details}
        </AppText>
      </View>
      <AppText variant="caption" weight="semibold" color={STATUS_COLORS[ticket.status]} maxFontSizeMultiplier={1.3}>
        {status}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  lastRow: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
  code: { minWidth: 48 },
  texts: { flex: 1, alignItems: 'flex-start' },
});
