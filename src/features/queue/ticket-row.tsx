import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import type { ServicePoint, Ticket } from '@/domain/documents';
import { getElapsedMinutes } from '@/domain/unit-time';
import { useLocale, type Translate } from '@/i18n';
import { colors, spacing, type ColorName } from '@/theme';

import { formatServicePoint, formatWaitMinutes } from './queue-view';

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

export function TicketRow({ ticket, servicePoint, nowMs, isBusy, style, onPress }: TicketRowProps) {
  const { t } = useLocale();
  const name = ticket.customer_name ?? t('common.noName');
  const tags = listTags(ticket, servicePoint, t);
  const statusText = formatRowStatus(ticket, nowMs, t);
  return (
    <Touchable
      aria-label={[ticket.code, name, ...tags.map(({ label }) => label), statusText].join(', ')}
      aria-busy={isBusy}
      style={[styles.row, style]}
      onPress={onPress}
    >
      <View style={styles.identity}>
        <AppText weight="extrabold" maxFontSizeMultiplier={1.3} style={styles.code}>
          {ticket.code}
        </AppText>
        <View style={styles.details}>
          <AppText color={ticket.customer_name ? 'textPrimary' : 'textSecondary'} numberOfLines={2}>
            {name}
          </AppText>
          {tags.length > 0 && (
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
          )}
        </View>
      </View>
      <AppText variant="caption" maxFontSizeMultiplier={1.3}>
        {statusText}
      </AppText>
      {isBusy ? (
        <ActivityIndicator color={colors.textSecondary} />
      ) : (
        <Icon name="ellipsis-vertical" size={18} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  // The details wrap below a code that would leave them too little width.
  identity: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  code: { minWidth: 46 },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 110, alignItems: 'flex-start' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, maxWidth: '100%' },
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  tagLabel: { flexShrink: 1 },
});
