import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useLocale } from '@/i18n';
import { colors, tvRadii } from '@/theme';

import type { IconName } from '../icon';
import { createTvStyles } from './tv-canvas';
import { TvIcon, TvText } from './tv-text';

interface TvEmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step, usually TvButtons. */
  children?: ReactNode;
}

export function TvEmptyState({ icon, title, message, children }: TvEmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <TvIcon name={icon} size={96} color="accent" />
      </View>
      <TvText role="heading" size={54} weight="extrabold" isCentered style={styles.text}>
        {title}
      </TvText>
      {!!message && (
        <TvText size={34} color="textSecondary" isCentered style={styles.text}>
          {message}
        </TvText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function TvLoadingState() {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      <TvText aria-hidden size={34} color="textSecondary" isCentered>
        {t('common.loading')}
      </TvText>
    </View>
  );
}

const useStyles = createTvStyles({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 40 },
  iconCircle: {
    width: 192,
    height: 192,
    marginBottom: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: tvRadii.pill,
    backgroundColor: colors.border,
  },
  text: { maxWidth: 1100 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 28, marginTop: 32 },
});
