import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { AppText } from './app-text';
import { IconButton } from './button';
import { LocaleProvider } from './locale-provider';
import { useWindowClass } from './use-window-class';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, the backdrop, Android Back and Escape. */
  onClose: () => void;
  /** Focus a field here if this sheet replaces another, whose closing would take the focus back from `autoFocus`. */
  onShow?: () => void;
  /** Pass false for content that scrolls by itself, such as a FlatList. The sheet then takes its full height. */
  isScrollable?: boolean;
  children: ReactNode;
}

// Not an `entering` animation: in a browser that hides the view at mount, when a field's `autoFocus` runs.
const OPENING_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 150,
  animationTimingFunction: 'ease-out',
} as const;

/**
 * A bottom sheet on a phone and a centered dialog on wider windows. It is open while mounted.
 * iOS presents one Modal at a time per parent, so render a second sheet in place of the first, or inside it if the
 * second always closes by itself: when nested Modals unmount together, the outer one can stay presented.
 */
export function Sheet({ title, subtitle, onClose, onShow, isScrollable = true, children }: SheetProps) {
  const { t, language } = useLocale();
  const insets = useSafeAreaInsets();
  const isCentered = useWindowClass() !== 'phone';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <LocaleProvider language={language}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.xl }, isCentered && styles.centeredContainer]}
        >
          <Animated.View
            style={[
              styles.sheet,
              isCentered ? styles.dialog : { paddingBottom: insets.bottom },
              !isScrollable && styles.fullHeight,
              OPENING_ANIMATION,
            ]}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText variant="caption" style={styles.subtitle}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
            </View>
            {isScrollable ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.fullHeight]}>{children}</View>
            )}
          </Animated.View>
          <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
        </KeyboardAvoidingView>
      </LocaleProvider>
    </Modal>
  );
}

/** Cancels the sheet's horizontal padding, for rows that have their own. */
export function SheetRows({ children }: { children: ReactNode }) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  centeredContainer: { justifyContent: 'center', alignItems: 'center' },
  backdrop: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, backgroundColor: colors.backdrop },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: {
    width: 460,
    maxHeight: 720,
    marginBottom: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  fullHeight: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: spacing.sm, paddingEnd: spacing.xs },
  titles: { flex: 1, gap: spacing.xs, paddingStart: spacing.lg, paddingTop: spacing.md },
  subtitle: { paddingBottom: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  rows: { marginHorizontal: -spacing.lg },
});
