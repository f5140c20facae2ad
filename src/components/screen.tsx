import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/i18n';
import { colors, MAX_FORM_WIDTH, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { AppText } from './app-text';
import { IconButton } from './button';
import { useWindowClass } from './use-window-class';

const MAX_TAB_WIDTH = 1120;

interface TabScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** A control at the end of the header. */
  accessory?: ReactNode;
  /** Caps the content at the width of a form. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** The frame of a tab: a large title above `children`, which get horizontal padding and scroll by themselves. */
export function TabScreen({ title, subtitle, accessory, isNarrow, children }: TabScreenProps) {
  const isDesktop = useWindowClass() === 'desktop';
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.screen, isDesktop && styles.desktopScreen]}>
      <View style={[styles.tabColumn, { maxWidth: isNarrow ? MAX_FORM_WIDTH : MAX_TAB_WIDTH }]}>
        <View style={styles.tabHeader}>
          <View style={styles.tabTitles}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {subtitle}
          </View>
          {accessory && <View style={styles.tabAccessory}>{accessory}</View>}
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

interface FormScreenProps {
  /** With `onBack`, shows a header. */
  title?: string;
  onBack?: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** True when a tab bar covers the bottom safe area. */
  isInsideTabs?: boolean;
  children: ReactNode;
}

/** A scrolling, width-capped column that stays clear of the keyboard. */
export function FormScreen({ title, onBack, footer, isInsideTabs, children }: FormScreenProps) {
  const { t } = useLocale();
  const isDesktop = useWindowClass() === 'desktop';
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: spacing.lg + (isInsideTabs ? 0 : insets.bottom) };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']} style={[styles.screen, isDesktop && styles.desktopScreen]}>
        {onBack && (
          <View style={[styles.formColumn, styles.formHeader]}>
            <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
            <AppText
              role="heading"
              weight="semibold"
              isCentered
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              style={styles.formTitle}
            >
              {title}
            </AppText>
          </View>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.formColumn, styles.formContent, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.formColumn, styles.footer, bottomPadding]}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  // Aligns the title with the logo in the sidebar.
  desktopScreen: { paddingTop: spacing.md },
  tabColumn: { flex: 1, width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  tabHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tabTitles: { flex: 1 },
  tabAccessory: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center' },
  formColumn: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  formHeader: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  formTitle: { flex: 1, marginEnd: MIN_TOUCH_SIZE },
  formContent: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
