import { TvDialog } from '@/components/tv/tv-dialog';
import { getSessionStore } from '@/features/auth/session-store';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

export function SignOutDialog({ onCancel }: { onCancel: () => void }) {
  const { t } = useLocale();
  const { signOut } = getSessionStore(useServices());
  return (
    <TvDialog
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('common.signOut')}
      isDestructive
      onConfirm={() => void signOut()}
      onCancel={onCancel}
    />
  );
}
