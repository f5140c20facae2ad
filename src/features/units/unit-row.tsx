import { View } from 'react-native';

import { createTvStyles } from '@/components/tv/tv-canvas';
import { TvPressable } from '@/components/tv/tv-pressable';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import type { Unit } from '@/domain/documents';
import { useLocale } from '@/i18n';
import { colors, tvRadii } from '@/theme';

interface UnitRowProps {
  unit: Unit;
  isCurrent: boolean;
  hasPreferredFocus: boolean;
  onPress: () => void;
}

export function UnitRow({ unit, isCurrent, hasPreferredFocus, onPress }: UnitRowProps) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <TvPressable
      aria-label={[unit.name, unit.city].filter(Boolean).join(', ')}
      aria-selected={isCurrent}
      hasPreferredFocus={hasPreferredFocus}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.iconCircle}>
        <TvIcon name="business-outline" size={44} color="accent" />
      </View>
      <View style={styles.texts}>
        <TvText size={40} weight="extrabold">
          {unit.name}
        </TvText>
        {!!unit.city && (
          <TvText size={30} color="textSecondary" numberOfLines={1}>
            {unit.city}
          </TvText>
        )}
      </View>
      {isCurrent && (
        <TvText size={26} weight="extrabold" color="accent" isLabel>
          {t('units.current')}
        </TvText>
      )}
      <TvIcon name="chevron-forward" size={36} color="textSecondary" />
    </TvPressable>
  );
}

const useStyles = createTvStyles({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
    minHeight: 140,
    paddingHorizontal: 28,
    paddingVertical: 20,
    borderRadius: tvRadii.card,
    backgroundColor: colors.surface,
  },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: tvRadii.pill,
    backgroundColor: colors.border,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
});
