import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { FocusScope } from '@/components/tv/focus-scope';
import { IdleTimeout } from '@/components/tv/idle-timeout';
import { TvButton } from '@/components/tv/tv-button';
import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvEmptyState, TvLoadingState } from '@/components/tv/tv-empty-state';
import { TvHeader, TvScreen } from '@/components/tv/tv-screen';
import { TvScrollView } from '@/components/tv/tv-scroll-view';
import { TvText } from '@/components/tv/tv-text';
import { useDeviceConfig } from '@/features/display-settings/device-config-store';
import { SignOutDialog } from '@/features/display-settings/sign-out-dialog';
import { selectDisplayUnit } from '@/features/display/cache/select-display-unit';
import { getErrorMessage, useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

import { UnitRow } from './unit-row';
import { useUnits } from './use-units';

function openDisplay(): void {
  router.replace('/display');
}

function UnitList({ savedUnitId }: { savedUnitId: string | null }) {
  const { t } = useLocale();
  const services = useServices();
  const { data: units, error, retry } = useUnits();

  function selectUnit(unitId: string): void {
    selectDisplayUnit(services, unitId);
    openDisplay();
  }

  if (!units && error) {
    return (
      <TvEmptyState icon="cloud-offline-outline" title={t('common.loadFailed')} message={getErrorMessage(error, t)}>
        <TvButton label={t('common.retry')} hasPreferredFocus onPress={retry} />
      </TvEmptyState>
    );
  }
  if (!units) return <TvLoadingState />;
  if (units.length === 0) {
    return <TvEmptyState icon="business-outline" title={t('units.empty')} message={t('units.emptyHint')} />;
  }

  const preferredUnit = units.find((unit) => unit.id === savedUnitId) ?? units[0];
  return units.map((unit) => (
    <UnitRow
      key={unit.id}
      unit={unit}
      isCurrent={unit.id === savedUnitId}
      hasPreferredFocus={unit === preferredUnit}
      onPress={() => selectUnit(unit.id)}
    />
  ));
}

function PickerContent({ savedUnitId, onSignOut }: { savedUnitId: string | null; onSignOut: () => void }) {
  const { t } = useLocale();
  const { isCompact } = useTvCanvas();
  const styles = useStyles();
  const introduction = (
    <View style={styles.introduction}>
      <TvText role="heading" size={isCompact ? 60 : 76} weight="extrabold">
        {t('units.title')}
      </TvText>
      <TvText size={34} color="textSecondary">
        {t('units.message')}
      </TvText>
    </View>
  );
  const actions = (
    <View style={styles.actions}>
      {savedUnitId !== null && <TvButton label={t('units.backToDisplay')} onPress={openDisplay} />}
      <TvButton label={t('common.signOut')} variant="outline" onPress={onSignOut} />
    </View>
  );

  return (
    <TvScreen>
      <TvHeader title={t('common.appName')} />
      <View style={styles.body}>
        {!isCompact && (
          <View style={styles.side}>
            {introduction}
            {actions}
          </View>
        )}
        <TvScrollView contentContainerStyle={[styles.list, !isCompact && styles.centered]}>
          {isCompact && introduction}
          <UnitList savedUnitId={savedUnitId} />
          {isCompact && actions}
        </TvScrollView>
      </View>
    </TvScreen>
  );
}

/** Back is left to the platform, which exits the app. */
export function UnitPickerScreen() {
  const savedUnitId = useDeviceConfig((config) => config.unit_id);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <IdleTimeout isEnabled={savedUnitId !== null} onIdle={openDisplay}>
      <FocusScope isActive={!isSignOutOpen}>
        <PickerContent savedUnitId={savedUnitId} onSignOut={() => setIsSignOutOpen(true)} />
      </FocusScope>
      {isSignOutOpen && <SignOutDialog onCancel={() => setIsSignOutOpen(false)} />}
    </IdleTimeout>
  );
}

const useStyles = createTvStyles({
  body: { flex: 1, flexDirection: 'row', gap: 76, marginTop: 28 },
  side: { width: 700, justifyContent: 'center' },
  introduction: { gap: 12, marginBottom: 16 },
  actions: { gap: 24, marginTop: 32 },
  list: { flexGrow: 1, gap: 18 },
  centered: { justifyContent: 'center' },
});
