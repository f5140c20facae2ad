import { AppText } from '@/components/app-text';
import { getGroupRowStyle } from '@/components/list';
import type { Ticket } from '@/domain/documents';
import { MAX_ROW_LABEL_FONT_SCALE, TicketRowLayout } from '@/features/queue/ticket-row-layout';
import { useLocale } from '@/i18n';
import { formatClockTime } from '@/time-format';

import { STATUS_COLORS } from './ticket-timeline';

interface HistoryRowProps {
  ticket: Ticket;
  servicePointLabel: string | undefined;
  timezone: string;
  index: number;
  rowCount: number;
  onSelect: (ticketId: string) => void;
}

export function HistoryRow({ ticket, servicePointLabel, timezone, index, rowCount, onSelect }: HistoryRowProps) {
  const { t } = useLocale();
  const statusText = t(`history.status.${ticket.status}`);
  const detailsText = [formatClockTime(ticket.created_at, timezone), servicePointLabel].filter(Boolean).join(' · ');
  return (
    <TicketRowLayout
      ticket={ticket}
      accessibilityTexts={[statusText, detailsText]}
      details={
        <AppText variant="caption" numberOfLines={2}>
          {detailsText}
        </AppText>
      }
      accessory={
        <AppText
          variant="caption"
          weight="semibold"
          color={STATUS_COLORS[ticket.status]}
          maxFontSizeMultiplier={MAX_ROW_LABEL_FONT_SCALE}
        >
          {statusText}
        </AppText>
      }
      style={getGroupRowStyle(index, rowCount)}
      onPress={() => onSelect(ticket.id)}
    />
  );
}
