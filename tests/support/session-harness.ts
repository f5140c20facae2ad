import { AppError } from '@/domain/app-error';
import { MINUTE_MS } from '@/domain/unit-time';
import { getSessionStore } from '@/features/auth/session-store';
import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';

import { createFakeServices, UNIT_ID } from './fake-services';

export const advanceMinutes = (minutes) => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
export const getSession = (services) => getSessionStore(services).getState();
export const getUnitId = (services) => getDeviceConfigStore(services).getState().unit_id;

export function createTvServices(options) {
  const services = createFakeServices({
    role: 'display',
    formFactor: 'tv',
    deviceConfig: { unit_id: UNIT_ID },
    ...options,
  });
  jest.spyOn(services.sqlite, 'deleteDatabase').mockResolvedValue();
  return services;
}

export async function startApp(services) {
  getSessionStore(services);
  await advanceMinutes(0);
  return services;
}

export function disconnectNetwork(services) {
  services.database.setOnline(false);
  services.auth.refreshIdToken.mockRejectedValue(new AppError('network', 'offline'));
  getSessionStore(services).verifySession();
}

export function connectNetwork(services) {
  services.database.setOnline(true);
  services.auth.refreshIdToken.mockResolvedValue();
}

export async function startSuspendedTv() {
  const services = await startApp(createTvServices());
  disconnectNetwork(services);
  await advanceMinutes(61);
  return services;
}

export function expectErasedData(services) {
  expect(getUnitId(services)).toBeNull();
  expect(services.sqlite.deleteDatabase).toHaveBeenCalled();
}
