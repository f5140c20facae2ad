import { View } from 'react-native';

import type { IconName } from '@/components/icon';
import { Toggle } from '@/components/toggle';
import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvPressable, type TvPressableProps } from '@/components/tv/tv-pressable';
import { useContentSize } from '@/components/tv/tv-screen';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { useLocale } from '@/i18n';
import { colors, tvRadii } from '@/theme';

export interface RowTitleProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
}

export function RowTitle({ icon, label, isDestructive }: RowTitleProps) {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <TvIcon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />
      <TvText size={34} weight="semibold" color={isDestructive ? 'error' : 'textPrimary'}>
        {label}
      </TvText>
    </View>
  );
}

/** Returns the style of a row: an equal share of a TV's height, or a fixed height in a list that scrolls. */
export function useRowStyle() {
  const styles = useStyles();
  return [styles.row, useTvCanvas().isCompact ? styles.compactRow : styles.flexibleRow];
}

/** A row that is one control, with `children` at its end. */
export function SettingRow({
  icon,
  label,
  isDestructive,
  style,
  children,
  ...props
}: RowTitleProps & TvPressableProps) {
  const rowStyle = useRowStyle();
  return (
    <TvPressable aria-label={label} style={[rowStyle, style]} {...props}>
      <RowTitle icon={icon} label={label} isDestructive={isDestructive} />
      {children}
    </TvPressable>
  );
}

export function ToggleRow({
  isOn,
  onChange,
  ...titleProps
}: RowTitleProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { t } = useLocale();
  const { scale } = useTvCanvas();
  const { isNarrow } = useContentSize();
  return (
    <SettingRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...titleProps}>
      {!isNarrow && <TvText weight="semibold">{t(isOn ? 'settings.on' : 'settings.off')}</TvText>}
      <Toggle isOn={isOn} height={50 * scale} />
    </SettingRow>
  );
}

const useStyles = createTvStyles({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: 32,
    borderRadius: tvRadii.card,
    backgroundColor: colors.surface,
  },
  flexibleRow: { flex: 1 },
  compactRow: { minHeight: 112 },
  title: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 22 },
});
