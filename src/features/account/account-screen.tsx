import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Icon } from '@/components/icon';
import { ListGroup, ListRow, Section } from '@/components/list';
import { TabScreen } from '@/components/screen';
import { SelectRow } from '@/components/select-row';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/languages';
import { getSessionStore } from '@/features/auth/session-store';
import { useStaffUser } from '@/features/auth/use-session';
import { useStaffUnit } from '@/features/units/use-staff-unit';
import { useLocale } from '@/i18n';
import { useLiveDocument } from '@/services/hooks/use-live-data';
import { useServices } from '@/services/services-context';
import { colors, radii, spacing } from '@/theme';

import { getLanguageStore } from './language-store';

function ProfileCard() {
  const { t } = useLocale();
  const { name, email, role, org_id } = useStaffUser();
  const { data: organisation } = useLiveDocument('organisations', org_id);
  return (
    <View accessible style={styles.profile}>
      <View style={styles.avatar}>
        <Icon name="person" size={26} color="accent" />
      </View>
      <View style={styles.profileTexts}>
        <AppText variant={name ? 'heading' : 'body'} weight="extrabold">
          {name || email}
        </AppText>
        {!!name && <AppText color="textSecondary">{email}</AppText>}
        <AppText variant="caption">
          {[t(`common.roles.${role}`), organisation?.name].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

function LanguageRow() {
  const { t } = useLocale();
  const languageStore = getLanguageStore(useServices());
  return (
    <SelectRow
      title={t('account.language')}
      icon="language-outline"
      description={t('account.languageNote')}
      options={[
        { value: null, label: t('account.deviceLanguage') },
        ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
      ]}
      value={useStore(languageStore)}
      onChange={languageStore.chooseLanguage}
    />
  );
}

export function AccountScreen() {
  const { t } = useLocale();
  const { signOut } = getSessionStore(useServices());
  const { unit, units } = useStaffUnit();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <TabScreen title={t('common.tabs.account')} isNarrow>
      <ScrollView contentContainerStyle={styles.content}>
        <ProfileCard />
        <Section title={t('account.displays')}>
          <ListGroup>
            <ListRow
              icon="qr-code-outline"
              title={t('pairing.title')}
              subtitle={t('account.pairNote')}
              onPress={() => router.push('/pair')}
            />
            <ListRow
              icon="tv-outline"
              title={t('account.preview')}
              subtitle={units?.length === 0 ? t('account.previewNeedsUnit') : unit?.name}
              disabled={!unit}
              onPress={() => router.push({ pathname: '/preview', params: { unit: unit?.id } })}
            />
          </ListGroup>
        </Section>
        <Section title={t('account.app')}>
          <ListGroup>
            <LanguageRow />
            <ListRow
              icon="information-circle-outline"
              title={t('account.version')}
              value={Constants.expoConfig?.version}
            />
          </ListGroup>
        </Section>
        <ListGroup>
          <ListRow
            icon="log-out-outline"
            title={t('common.signOut')}
            isDestructive
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </ListGroup>
      </ScrollView>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('common.signOut')}
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingBottom: spacing.xl },
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  profileTexts: { flex: 1 },
});
