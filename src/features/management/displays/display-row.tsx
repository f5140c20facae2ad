import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { isDisplayOnline } from '@/domain/display-heartbeat';
import type { DisplayHeartbeat } from '@/domain/documents';
import { useLocale } from '@/i18n';
import { spacing, type ColorName } from '@/theme';
import { formatTimeAgo } from '@/time-format';

import type { Display } from './list-displays';

function StatusLabel({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} style={styles.statusText}>
        {text}
      </AppText>
    </View>
  );
}

function DisplayStatus({ heartbeat, nowMs }: { heartbeat: DisplayHeartbeat | undefined; nowMs: number }) {
  const { t, language } = useLocale();
  if (!heartbeat)
    return <StatusLabel icon="ellipse-outline" color="textSecondary" text={t('management.tvs.neverSeen')} />;

  const lastSeenText = t('management.tvs.lastSeen', { time: formatTimeAgo(heartbeat.last_seen_at, nowMs, language) });
  return (
    <View style={styles.statuses}>
      {isDisplayOnline(heartbeat, nowMs) ? (
        <StatusLabel icon="checkmark-circle" color="success" text={t('management.tvs.online')} />
      ) : (
        <StatusLabel icon="cloud-offline" color="error" text={lastSeenText} />
      )}
      {heartbeat.has_audio ? (
        <StatusLabel icon="volume-high" color="textSecondary" text={t('management.tvs.hasAudio')} />
      ) : (
        <StatusLabel icon="volume-mute" color="warning" text={t('management.tvs.noAudio')} />
      )}
    </View>
  );
}

interface DisplayRowProps {
  display: Display;
  unitName: string | undefined;
  nowMs: number;
  onRemove: () => void;
}

export function DisplayRow({ display, unitName, nowMs, onRemove }: DisplayRowProps) {
  const { t } = useLocale();
  return (
    <View style={styles.row}>
      <Icon name="tv-outline" color="textSecondary" />
      <View style={styles.texts}>
        <AppText weight="semibold">{display.name}</AppText>
        {!!unitName && <AppText variant="caption">{unitName}</AppText>}
        <DisplayStatus heartbeat={display.heartbeat} nowMs={nowMs} />
      </View>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label={t('management.removeNamed', { name: display.name })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  statusText: { flexShrink: 1 },
});
