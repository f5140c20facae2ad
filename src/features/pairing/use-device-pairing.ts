import { useEffect, useState } from 'react';

import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';
import { formatMinutesAndSeconds } from '@/time-format';

import { startDevicePairing, type PairingState } from './device-pairing';

const TICK_INTERVAL_MS = 1_000;

/** Offers this device for pairing while the component is mounted. */
export function useDevicePairing(): PairingState {
  const services = useServices();
  const [state, setState] = useState<PairingState>({ status: 'loading' });
  useEffect(() => startDevicePairing(services, setState), [services]);
  return state;
}

/** Returns the line below the code: its countdown, or that the connection is lost. Renders once a second. */
export function useCodeStatusText({ expiresAtMs, isConnected }: PairingState & { status: 'waiting' }): string {
  const { t } = useLocale();
  const [nowMs, setNowMs] = useState(() => performance.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(performance.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  if (!isConnected) return t('pairing.reconnecting');
  return t('pairing.countdown', { time: formatMinutesAndSeconds(expiresAtMs - nowMs) });
}
