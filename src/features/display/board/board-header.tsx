import { View } from 'react-native';

import { createTvStyles } from '@/components/tv/tv-canvas';
import { TvIconButton } from '@/components/tv/tv-icon-button';
import { TvHeader, useContentSize } from '@/components/tv/tv-screen';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { MINUTE_MS } from '@/domain/unit-time';
import { useServerNow } from '@/features/connection/server-clock';
import { CONNECTION_COLORS } from '@/features/units/connection-colors';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';
import { colors, tvRadii } from '@/theme';
import { formatClockTime, formatShortDate } from '@/time-format';

import { useDisplayState } from '../display-context';
import { TOUCH_HEADER_HEIGHT } from './board-layout';

/** Below this content width the status has a row of its own. */
const MIN_SINGLE_ROW_WIDTH = 1300;

function Clock({ timezone }: { timezone: string }) {
  const { language } = useLocale();
  const styles = useStyles();
  const nowMs = useServerNow(MINUTE_MS);
  return (
    <View style={styles.clock}>
      <TvText size={28} weight="semibold" color="textSecondary">
        {formatShortDate(nowMs, timezone, language)}
      </TvText>
      <TvText size={60} lineHeightRatio={1.15} weight="extrabold">
        {formatClockTime(nowMs, timezone)}
      </TvText>
    </View>
  );
}

function AudioBadge() {
  const { t } = useLocale();
  const styles = useStyles();
  const isAudioUnavailable = useDisplayState((state) => state.isAudioUnavailable);
  if (!isAudioUnavailable) return null;
  return (
    <View aria-live="polite" style={[styles.indicator, styles.badge]}>
      <TvIcon name="volume-mute-outline" size={32} color="warning" />
      <TvText size={26} weight="semibold" color="warning">
        {t('display.audioUnavailable')}
      </TvText>
    </View>
  );
}

function BoardStatus() {
  const { t } = useLocale();
  const styles = useStyles();
  const connection = useDisplayState((state) => state.connection);
  const timezone = useDisplayState((state) => state.unit?.timezone);
  return (
    <View style={styles.status}>
      <View testID="connection-status" aria-live="polite" style={styles.indicator}>
        <View
          testID={`connection-${connection}`}
          style={[styles.dot, { backgroundColor: CONNECTION_COLORS[connection] }]}
        />
        <TvText size={28} weight="semibold" color="textSecondary">
          {t(`common.connection.${connection}`)}
        </TvText>
      </View>
      {!!timezone && <Clock timezone={timezone} />}
    </View>
  );
}

export interface BoardHeaderProps {
  /** The touch equivalent of the Menu key. */
  onOpenSettings: () => void;
  onBack?: () => void;
}

export function BoardHeader({ onOpenSettings, onBack }: BoardHeaderProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const isTouch = useServices().formFactor === 'touch';
  const isSingleRow = useContentSize().width >= MIN_SINGLE_ROW_WIDTH;
  const unitName = useDisplayState((state) => state.unit?.name);
  const status = (
    <>
      <AudioBadge />
      <BoardStatus />
    </>
  );
  return (
    <View style={isTouch && styles.touchHeader}>
      <TvHeader title={unitName ?? t('common.appName')} onBack={onBack}>
        {isSingleRow && status}
        {isTouch && <TvIconButton icon="settings-outline" label={t('settings.title')} onPress={onOpenSettings} />}
      </TvHeader>
      {!isSingleRow && status}
    </View>
  );
}

const useStyles = createTvStyles({
  touchHeader: { minHeight: TOUCH_HEADER_HEIGHT, justifyContent: 'center', gap: 8 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 40 },
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: {
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: tvRadii.pill,
    backgroundColor: colors.warningSurface,
  },
  dot: { width: 20, height: 20, borderRadius: tvRadii.pill },
  clock: { flexDirection: 'row', alignItems: 'center', gap: 24 },
});
