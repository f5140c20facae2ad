import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/services/services-context';

import { createFakeServices, UNIT_ID } from '../../../tests/support/fake-services';
import { getServerClock, useServerNow } from './server-clock';
import { useUnitConnection } from './use-unit-connection';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderWithServices(services, useValue) {
  const hook = renderHook(useValue, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return hook;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T10:00:20Z') }));

describe('useUnitConnection', () => {
  test('follows an outage and the recovery', async () => {
    const services = createFakeServices();
    const { result } = await renderWithServices(services, () => useUnitConnection(UNIT_ID));
    services.database.setOnline(false);
    await advanceTime(15_000);
    expect(result.current).toBe('reconnecting');

    services.database.setOnline(true);
    await advanceTime(2_000);
    expect(result.current).toBe('live');
  });

  test('shares one monitor, which stops with its last user', async () => {
    const services = createFakeServices();
    const { unmount } = await renderWithServices(services, () => [
      useUnitConnection(UNIT_ID),
      useUnitConnection(UNIT_ID),
    ]);
    expect(services.database.getListenerCount()).toBe(1);

    unmount();
    expect(services.database.getListenerCount()).toBe(0);
  });
});

describe('useServerNow', () => {
  test('ticks at the start of each minute', async () => {
    const { result } = await renderWithServices(createFakeServices(), () => useServerNow(60_000));
    await advanceTime(40_000);

    expect(result.current).toBe(Date.parse('2027-01-12T10:01:00Z'));
  });

  test('follows a correction at once', async () => {
    const services = createFakeServices();
    const { result } = await renderWithServices(services, () => useServerNow(60_000));
    const serverTimeMs = Date.parse('2027-01-15T08:00:00Z');
    act(() => getServerClock(services).synchronizeClock(serverTimeMs));

    expect(result.current).toBe(serverTimeMs);
  });
});
