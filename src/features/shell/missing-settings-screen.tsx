import { AppText } from '@/components/app-text';
import { FormScreen } from '@/components/screen';
import { EmptyState } from '@/components/state-views';
import { useLocale } from '@/i18n';

export function MissingSettingsScreen({ missingNames }: { missingNames: string[] }) {
  const { t } = useLocale();
  return (
    <FormScreen>
      <EmptyState
        icon="construct-outline"
        title={t('common.missingSettings.title')}
        message={t('common.missingSettings.message')}
      >
        {missingNames.map((name) => (
          <AppText key={name} weight="semibold" color="accent" isCentered>
            {name}
          </AppText>
        ))}
      </EmptyState>
    </FormScreen>
  );
}
