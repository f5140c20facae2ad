import { View } from 'react-native';

import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvEmptyState, TvLoadingState } from '@/components/tv/tv-empty-state';
import { TvText } from '@/components/tv/tv-text';
import { formatDeviceCode } from '@/domain/device-code';
import { useLocale } from '@/i18n';

import type { PairingState } from './device-pairing';
import { PairingQrCode } from './pairing-qr-code';
import { useCodeStatusText } from './use-device-pairing';

const QR_CODE_SIZE = 330;

function DeviceCode({ state }: { state: PairingState & { status: 'waiting' } }) {
  const { t } = useLocale();
  const { scale } = useTvCanvas();
  const styles = useStyles();
  const statusText = useCodeStatusText(state);
  return (
    <View style={styles.panel}>
      <TvText role="heading" size={48} weight="extrabold" isCentered>
        {t('pairing.useYourPhone')}
      </TvText>
      <PairingQrCode code={state.code} size={QR_CODE_SIZE * scale} />
      <TvText color="textSecondary" isCentered style={styles.instructions}>
        {t('pairing.instructions')}
      </TvText>
      <TvText
        testID="device-code"
        size={104}
        weight="extrabold"
        color="accent"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatDeviceCode(state.code)}
      </TvText>
      <TvText size={28} color={state.isConnected ? 'textSecondary' : 'warning'} isCentered>
        {statusText}
      </TvText>
    </View>
  );
}

export function TvPairingPanel({ state }: { state: PairingState }) {
  const { t } = useLocale();
  switch (state.status) {
    case 'loading':
      return <TvLoadingState />;
    case 'unavailable':
      return (
        <TvEmptyState
          icon="cloud-offline-outline"
          title={t('pairing.unavailable.title')}
          message={t('pairing.unavailable.message')}
        />
      );
    case 'approved':
      return <TvEmptyState icon="checkmark" title={t('pairing.approved')} />;
    case 'waiting':
      return <DeviceCode state={state} />;
  }
}

const useStyles = createTvStyles({
  panel: { alignItems: 'center', gap: 24 },
  instructions: { maxWidth: 860, paddingHorizontal: 36 },
});
