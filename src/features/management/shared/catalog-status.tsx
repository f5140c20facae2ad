import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/banner';
import { useLocale } from '@/i18n';
import { colors } from '@/theme';

interface CatalogStatusProps {
  query: { isFetching: boolean; refetch: () => unknown };
  errorMessage: string;
}

/** The loading or error state of a list of voices or feeds. */
export function CatalogStatus({ query, errorMessage }: CatalogStatusProps) {
  const { t } = useLocale();
  if (query.isFetching) return <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />;
  return (
    <Banner
      tone="error"
      message={errorMessage}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
