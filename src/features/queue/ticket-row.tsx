import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import type { ServicePoint, Ticket } from '@/domain/documents';
import { getElapsedMinutes } from '@/domain/unit-time';
import { useLocale, type Translate } from '@/i18n';
import { colors, spacing, type ColorName } from '@/theme';

import { formatWaitMinutes } from './format-wait-minutes';
import { formatServicePoint } from './queue-view';
import { MAX_ROW_LABEL_FONT_SCALE, TicketRowLayout } from './ticket-row-layout';

interface Tag {
  icon: IconName;
  label: string;
  color: ColorName;
}

function listTags(ticket: Ticket, servicePoint: ServicePoint | undefined, t: Translate): Tag[] {
  const tags: Tag[] = [];
  if (ticket.is_priority) tags.push({ icon: 'flash', label: t('queue.priority'), color: 'accent' });
  if (ticket.needs_assistance) tags.push({ icon: 'accessibility', label: t('queue.needsAssistance'), color: 'link' });
  if (servicePoint) {
    const color = servicePoint.active ? 'textSecondary' : 'warning';
    tags.push({ icon: 'location', label: formatServicePoint(servicePoint, t), color });
  }
  return tags;
}

function TagList({ tags }: { tags: Tag[] }) {
  return (
    <View style={styles.tags}>
      {tags.map(({ icon, label, color }) => (
        <View key={icon} style={styles.tag}>
          <Icon name={icon} size={13} color={color} />
          <AppText variant="caption" color={color} style={styles.tagLabel}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function formatRowStatus(ticket: Ticket, nowMs: number, t: Translate): string {
  if (ticket.status === 'waiting') return formatWaitMinutes(getElapsedMinutes(ticket.created_at, nowMs), t);
  return t(ticket.status === 'called' ? 'queue.status.called' : 'queue.status.in_service');
}

interface TicketRowProps {
  ticket: Ticket;
  servicePoint: ServicePoint | undefined;
  nowMs: number;
  isBusy: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function TicketRow({ ticket, servicePoint, nowMs, ...props }: TicketRowProps) {
  const { t } = useLocale();
  const tags = listTags(ticket, servicePoint, t);
  const statusText = formatRowStatus(ticket, nowMs, t);
  return (
    <TicketRowLayout
      ticket={ticket}
      accessibilityTexts={[...tags.map(({ label }) => label), statusText]}
      details={tags.length > 0 && <TagList tags={tags} />}
      accessory={
        <View style={styles.accessory}>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_ROW_LABEL_FONT_SCALE}>
            {statusText}
          </AppText>
          {props.isBusy ? (
            <ActivityIndicator color={colors.textSecondary} />
          ) : (
            <Icon name="ellipsis-vertical" size={18} color="textSecondary" />
          )}
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, maxWidth: '100%' },
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  tagLabel: { flexShrink: 1 },
});
