import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { LogoMark } from '@/components/logo-mark';
import { Touchable } from '@/components/touchable';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { getLeaveGuard } from './leave-guard';

const TAB_ICONS = {
  queue: 'people',
  history: 'time',
  reports: 'stats-chart',
  manage: 'options',
  account: 'person',
} as const;

type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  isSidebar: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, isSidebar, onPress }: TabButtonProps) {
  const label = useLocale().t(`common.tabs.${name}`);
  const color = isSelected ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={isSidebar ? [styles.sidebarTab, isSelected && styles.selectedSidebarTab] : styles.bottomTab}
    >
      <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} color={color} />
      <AppText
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={!isSidebar && styles.bottomLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets, isSidebar }: BottomTabBarProps & { isSidebar: boolean }) {
  const { t } = useLocale();
  const leaveGuard = getLeaveGuard(useServices());

  function selectTab(route: { key: string; name: string }, isSelected: boolean): void {
    // A nested stack listens to `tabPress` and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as TabName}
      isSelected={index === state.index}
      isSidebar={isSidebar}
      onPress={() => leaveGuard.requestLeave(() => selectTab(route, index === state.index))}
    />
  ));

  if (!isSidebar) {
    return (
      <View role="tablist" style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  }
  return (
    <View style={[styles.sidebar, { paddingTop: insets.top }]}>
      <View style={styles.brand}>
        <LogoMark size={32} />
        <AppText variant="heading">{t('common.appName')}</AppText>
      </View>
      <View role="tablist">{tabs}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  bottomTab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 56 },
  bottomLabel: { fontSize: 12, lineHeight: 18 },
  sidebar: { width: 232, paddingHorizontal: spacing.md, borderEndWidth: 1, borderColor: colors.border },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  sidebarTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  selectedSidebarTab: { backgroundColor: colors.surfaceRaised },
});
