import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LogoMark } from '@/components/logo-mark';
import { useTvCanvas } from '@/components/tv/tv-canvas';
import { useLocale } from '@/i18n';
import { colors, spacing } from '@/theme';

export function SplashScreen() {
  const { t } = useLocale();
  const { scale } = useTvCanvas();
  return (
    <View style={styles.screen}>
      <LogoMark size={180 * scale} />
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    backgroundColor: colors.background,
  },
});
