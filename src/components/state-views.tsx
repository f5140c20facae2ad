import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage, useLocale } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step, usually a Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} color="accent" />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState() {
  const { t } = useLocale();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.textSecondary} />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useLocale();
  return (
    <EmptyState icon="cloud-offline-outline" title={t('common.loadFailed')} message={getErrorMessage(error, t)}>
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  iconCircle: {
    width: 88,
    height: 88,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  message: { maxWidth: 360 },
  actions: { minWidth: 200, gap: spacing.md, marginTop: spacing.lg },
});
