import { FocusScope } from '@/components/tv/focus-scope';
import { TvButton } from '@/components/tv/tv-button';
import { TvEmptyState } from '@/components/tv/tv-empty-state';
import { TvHeader, TvScreen } from '@/components/tv/tv-screen';
import { useLocale } from '@/i18n';
import type { Account } from '@/services/firebase/auth-service';
import { useServices } from '@/services/services-context';

import { getSessionStore } from './session-store';

/** For an account with no StaffUser. */
export function TvWelcomeScreen({ account }: { account: Account }) {
  const { signOut } = getSessionStore(useServices());
  const { t } = useLocale();
  return (
    <FocusScope>
      <TvScreen>
        <TvHeader title={t('common.appName')} />
        <TvEmptyState
          icon="person-outline"
          title={t('auth.tv.noOrganisationTitle')}
          message={t('auth.tv.noOrganisationMessage', { email: account.email ?? '' })}
        >
          <TvButton label={t('common.signOut')} hasPreferredFocus onPress={signOut} />
        </TvEmptyState>
      </TvScreen>
    </FocusScope>
  );
}
