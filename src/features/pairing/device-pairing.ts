import { getErrorReason } from '@/domain/app-error';
import { getSessionStore } from '@/features/auth/session-store';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';

export type PairingState =
  | { status: 'loading' }
  /** `expiresAtMs` is on the clock of `performance.now()`. */
  | { status: 'waiting'; code: string; expiresAtMs: number; isConnected: boolean }
  | { status: 'unavailable' }
  | { status: 'approved' };

interface DeviceCode {
  code: string;
  device_secret: string;
  expiresAtMs: number;
}

const POLL_INTERVAL_MS = 3_000;
const START_RETRY_DELAY_MS = 10_000;
const RATE_LIMITED_RETRY_DELAY_MS = 60_000;

/** Keeps a valid code in `onChange` until it is approved, then signs in as the new display. */
export function startDevicePairing(services: Services, onChange: (state: PairingState) => void): Unsubscribe {
  const { functions } = services;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleStep(delayMs: number, state: PairingState, runStep: () => Promise<void>): void {
    if (isStopped) return;
    onChange(state);
    timer = setTimeout(runStep, delayMs);
  }

  function schedulePoll(deviceCode: DeviceCode, isConnected: boolean): void {
    const { code, expiresAtMs } = deviceCode;
    const isUsable = isConnected || performance.now() < expiresAtMs;
    scheduleStep(
      POLL_INTERVAL_MS,
      isUsable ? { status: 'waiting', code, expiresAtMs, isConnected } : { status: 'unavailable' },
      () => pollStatus(deviceCode),
    );
  }

  async function requestCode(): Promise<void> {
    try {
      const { code, device_secret, expires_in_ms } = await functions.callFunction('deviceCodeStart', {});
      schedulePoll({ code, device_secret, expiresAtMs: performance.now() + expires_in_ms }, true);
    } catch (error) {
      const delayMs = getErrorReason(error) === 'rate_limited' ? RATE_LIMITED_RETRY_DELAY_MS : START_RETRY_DELAY_MS;
      scheduleStep(delayMs, { status: 'unavailable' }, requestCode);
    }
  }

  /** Only the server expires a code, so an approval in its last seconds is still received. */
  async function pollStatus(deviceCode: DeviceCode): Promise<void> {
    const { code, device_secret } = deviceCode;
    try {
      const result = await functions.callFunction('deviceCodeStatus', { code, device_secret });
      if (isStopped) return;
      if (result.status === 'pending') return schedulePoll(deviceCode, true);
      if (result.status === 'expired') return await requestCode();
      onChange({ status: 'approved' });
      await getSessionStore(services).signInAsDisplay(result);
    } catch {
      schedulePoll(deviceCode, false);
    }
  }

  void requestCode();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
