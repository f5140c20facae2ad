import { StyleSheet, View } from 'react-native';

import { getErrorMessage, useLocale } from '@/i18n';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from './app-text';
import { LinkButton } from './button';
import { Icon, type IconName } from './icon';

const TONES = {
  error: { backgroundColor: colors.errorSurface, iconColor: 'error', icon: 'alert-circle' },
  warning: { backgroundColor: colors.warningSurface, iconColor: 'warning', icon: 'warning' },
  success: { backgroundColor: colors.border, iconColor: 'success', icon: 'checkmark-circle' },
  info: { backgroundColor: colors.surfaceRaised, iconColor: 'textSecondary', icon: 'information-circle' },
} as const;

export interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, message, icon, action }: BannerProps) {
  const { backgroundColor, iconColor, icon: defaultIcon } = TONES[tone];
  return (
    <View role={tone === 'info' ? undefined : 'alert'} aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? defaultIcon} size={20} color={iconColor} />
      <AppText variant="caption" weight="semibold" color="textPrimary" style={styles.message}>
        {message}
      </AppText>
      {action && <LinkButton {...action} />}
    </View>
  );
}

/** Shows the translated message of `error`, and nothing if `error` is null or undefined. */
export function ErrorBanner({ error }: { error: unknown }) {
  const { t } = useLocale();
  return error ? <Banner tone="error" message={getErrorMessage(error, t)} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
