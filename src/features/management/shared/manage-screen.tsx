import { useNavigation, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { FormScreen } from '@/components/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/state-views';
import { useLocale } from '@/i18n';
import type { LiveData } from '@/services/hooks/use-live-data';

import { OfflineBanner } from './offline-banner';

/** Returns `goBack`, which stays inside the Manage tab even when another tab opened this screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  return () => (navigation.getState()?.index ? navigation.goBack() : router.replace('/manage'));
}

interface ManageScreenProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that is pushed on the Manage tab. */
export function ManageScreen({ children, ...props }: ManageScreenProps) {
  const goBack = useGoBack();
  return (
    <FormScreen isInsideTabs onBack={goBack} {...props}>
      <OfflineBanner />
      {children}
    </FormScreen>
  );
}

/** What a screen shows while `source` has no data: a spinner, an error with a retry, or "not found". */
export function MissingDataState({ source }: { source: LiveData<unknown> }) {
  const { t } = useLocale();
  if (source.data === null) {
    return <EmptyState icon="help-outline" title={t('management.notFound')} message={t('errors.not_found')} />;
  }
  return source.error ? <ErrorState error={source.error} onRetry={source.retry} /> : <LoadingState />;
}

export function MissingDataScreen({ title, source }: { title: string; source: LiveData<unknown> }) {
  return (
    <ManageScreen title={title}>
      <MissingDataState source={source} />
    </ManageScreen>
  );
}
