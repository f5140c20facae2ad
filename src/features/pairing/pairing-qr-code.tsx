import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { buildPairingLink } from '@/domain/device-code';
import { useLocale } from '@/i18n';
import { colors } from '@/theme';

const MARGIN_RATIO = 0.08;

/** The deep link to "Pair a TV". `size` is in points and includes the white margin that scanners need. */
export function PairingQrCode({ code, size }: { code: string; size: number }) {
  const { t } = useLocale();
  const margin = size * MARGIN_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label={t('pairing.qrCode')}
      style={{ padding: margin, borderRadius: margin, backgroundColor: colors.textPrimary }}
    >
      <QRCode value={buildPairingLink(code)} size={size - 2 * margin} />
    </View>
  );
}
