import { act, renderRouter } from 'expo-router/testing-library';

import { createNativeRemoteControl } from '@/services/native/native-remote-control';
import { ServicesContext } from '@/services/services-context';

/**
 * Renders the whole app at `initialUrl`, with the real routes, guards and native remote control, and waits for the
 * first snapshots. `renderRouter` turns on Jest's fake timers.
 */
export async function renderApp(services, initialUrl = '/') {
  services.remoteControl = createNativeRemoteControl();
  const result = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(async () => {});
  return result;
}
