import { useState } from 'react';

import { AppText } from '@/components/app-text';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Section } from '@/components/list';
import { useCloseWithToast } from '@/components/use-close-with-toast';
import { NAME_RETENTION_DAYS } from '@/domain/callables/admin';
import { useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';

import { ManageScreen, MissingDataScreen } from '../shared/manage-screen';
import { RadioList } from '../shared/radio-list';
import { useOrganisation } from '../shared/use-organisation-data';
import { formatRetention } from './format-retention';

const RETENTION_CHOICES = [null, ...NAME_RETENTION_DAYS];
type RetentionDays = (typeof RETENTION_CHOICES)[number];

function ConfirmRetentionSheet({ retentionDays, onClose }: { retentionDays: RetentionDays; onClose: () => void }) {
  const { t } = useLocale();
  const mutation = useCallableMutation('saveOrganisation');
  const closeWithToast = useCloseWithToast(onClose);
  const erasesNames = retentionDays !== null;
  return (
    <ConfirmSheet
      isDestructive={erasesNames}
      title={formatRetention(retentionDays, t)}
      message={t(erasesNames ? 'management.privacy.eraseWarning' : 'management.privacy.keepWarning')}
      confirmLabel={t(erasesNames ? 'management.privacy.confirmErase' : 'management.privacy.confirmKeep')}
      isBusy={mutation.isPending}
      error={mutation.error}
      onConfirm={() =>
        mutation.mutate({ name_retention_days: retentionDays }, { onSuccess: () => closeWithToast(t('common.saved')) })
      }
      onClose={onClose}
    />
  );
}

export function PrivacyScreen() {
  const { t } = useLocale();
  const source = useOrganisation();
  const [pendingDays, setPendingDays] = useState<RetentionDays>();
  const title = t('management.privacy.title');
  if (!source.data) return <MissingDataScreen title={title} source={source} />;

  const savedDays = source.data.name_retention_days;
  return (
    <ManageScreen title={title}>
      <AppText color="textSecondary">{t('management.privacy.intro')}</AppText>
      <Section title={t('management.privacy.section')} note={t('management.privacy.note')}>
        <RadioList
          label={t('management.privacy.section')}
          options={RETENTION_CHOICES.map((value) => ({ value, label: formatRetention(value, t) }))}
          value={RETENTION_CHOICES.find((days) => days === savedDays)}
          onChange={(days) => days !== savedDays && setPendingDays(days)}
        />
      </Section>
      {pendingDays !== undefined && (
        <ConfirmRetentionSheet retentionDays={pendingDays} onClose={() => setPendingDays(undefined)} />
      )}
    </ManageScreen>
  );
}
