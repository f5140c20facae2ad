import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { FittedCode } from '@/components/fitted-code';
import { FormScreen } from '@/components/screen';
import { EmptyState, LoadingState } from '@/components/state-views';
import { formatDeviceCode } from '@/domain/device-code';
import { leaveScreen } from '@/features/auth/leave-screen';
import { useLocale } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import type { PairingState } from './device-pairing';
import { PairingQrCode } from './pairing-qr-code';
import { useCodeStatusText, useDevicePairing } from './use-device-pairing';

const QR_CODE_SIZE = 220;

function DeviceCode({ state }: { state: PairingState & { status: 'waiting' } }) {
  const { t } = useLocale();
  const statusText = useCodeStatusText(state);
  return (
    <>
      <View style={styles.card}>
        <PairingQrCode code={state.code} size={QR_CODE_SIZE} />
        <AppText color="textSecondary" isCentered style={styles.instructions}>
          {t('pairing.instructions')}
        </AppText>
        <FittedCode testID="device-code" code={formatDeviceCode(state.code)} />
        <AppText variant="caption" color={state.isConnected ? 'textSecondary' : 'warning'} isCentered>
          {statusText}
        </AppText>
      </View>
      <Banner tone="info" icon="lock-closed" message={t('pairing.asDisplay.note')} />
    </>
  );
}

/** Pairs a phone or tablet like a TV, so that it holds no staff account. */
export function UseAsDisplayScreen() {
  const { t } = useLocale();
  const state = useDevicePairing();
  return (
    <FormScreen title={t('pairing.asDisplay.title')} onBack={leaveScreen}>
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'waiting' && <DeviceCode state={state} />}
      {state.status === 'approved' && <EmptyState icon="checkmark" title={t('pairing.approved')} />}
      {state.status === 'unavailable' && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('pairing.unavailable.title')}
          message={t('pairing.unavailable.message')}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  instructions: { maxWidth: 340 },
});
