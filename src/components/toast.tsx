import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, spacing } from '@/theme';

import { Banner, type BannerProps } from './banner';

type Toast = Pick<BannerProps, 'tone' | 'message'>;

const SUCCESS_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 6_000;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Returns `showToast`. An open sheet covers the toast, so a sheet shows its errors with `ErrorBanner`. */
export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.tone === 'success' ? SUCCESS_DURATION_MS : ERROR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top }]}>
          <Animated.View key={toast.message} entering={FadeInUp.duration(200)} style={styles.toast}>
            <Banner {...toast} />
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: MAX_FORM_WIDTH },
});
