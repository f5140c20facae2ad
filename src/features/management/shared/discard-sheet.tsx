import { ConfirmSheet } from '@/components/confirm-sheet';
import { useLocale } from '@/i18n';

export function DiscardSheet({ onDiscard, onClose }: { onDiscard: () => void; onClose: () => void }) {
  const { t } = useLocale();
  return (
    <ConfirmSheet
      isDestructive
      title={t('management.discard.title')}
      message={t('management.discard.message')}
      confirmLabel={t('management.discard.confirm')}
      cancelLabel={t('management.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
