import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export function Divider() {
  return <View style={styles.divider} />;
}

/** A titled block of a screen, with an optional note below it. */
export function Section({ title, note, children }: { title?: string; note?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      {!!title && (
        <AppText role="heading" variant="label">
          {title}
        </AppText>
      )}
      {children}
      {!!note && <AppText variant="caption">{note}</AppText>}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** Returns the style that draws the row at `index` of a FlatList as part of one `ListGroup` card. */
export function getGroupRowStyle(index: number, rowCount: number): StyleProp<ViewStyle> {
  return [styles.groupRow, index === 0 && styles.firstGroupRow, index === rowCount - 1 && styles.lastGroupRow];
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    value,
    icon,
    accessory,
    isDestructive,
    role = 'button',
    isChecked,
    disabled,
    onPress,
  } = props;
  const chevron = onPress && !isDestructive && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText color={isDestructive ? 'error' : 'textPrimary'}>{title}</AppText>
          {!!subtitle && <AppText variant="caption">{subtitle}</AppText>}
        </View>
        {!!value && (
          <AppText
            weight={onPress ? 'semibold' : 'regular'}
            color={onPress ? 'link' : 'textSecondary'}
            style={styles.value}
          >
            {value}
          </AppText>
        )}
      </View>
      {accessory ?? chevron}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role={role} aria-checked={isChecked} disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
  section: { gap: spacing.md },
  group: { borderRadius: radii.card, backgroundColor: colors.surface },
  groupRow: { backgroundColor: colors.surface },
  firstGroupRow: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  lastGroupRow: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // A value that does not fit beside the title wraps below it.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
