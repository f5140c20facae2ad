import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';
import { registerApp } from '@/register-app';
import { createBrowserPlatform } from '@/services/browser/browser-platform';
import type { Services } from '@/services/services';

import { getEmulatorOrigins, getPorts, LOOPBACK_HOST, type EmulatorOrigins } from '../emulators/addresses';
import { createEmulatorServices } from './emulator-services';
import { createKeyboardRemote } from './keyboard-remote';

declare global {
  interface Window {
    /** Set by an end-to-end test to route the app through a fault proxy. */
    beckonEmulatorOrigins?: EmulatorOrigins;
  }
}

/** Applies `?email=…&password=…&unit=…` once, and removes those parameters from the address. */
async function applySignInShortcut(services: Services): Promise<void> {
  const url = new URL(window.location.href);
  const [email, password, unitId] = ['email', 'password', 'unit'].map((name) => {
    const value = url.searchParams.get(name);
    url.searchParams.delete(name);
    return value;
  });
  if (!email || !password) return;
  window.history.replaceState(null, '', url);
  // The emulators forget their users at each start, so a saved session is stale.
  window.localStorage.removeItem('session');
  await services.auth.signInWithPassword(email, password);
  if (unitId) getDeviceConfigStore(services).updateConfig({ unit_id: unitId });
}

export async function startBrowserPreview(): Promise<void> {
  const { hostname, port } = window.location;
  const platform = createBrowserPlatform();
  if (hostname.startsWith('tv.')) {
    platform.services = { ...platform.services, formFactor: 'tv', remoteControl: createKeyboardRemote() };
  }

  const emulatorHost = hostname.endsWith('localhost') ? LOOPBACK_HOST : hostname;
  const origins = window.beckonEmulatorOrigins ?? getEmulatorOrigins(emulatorHost, getPorts(Number(port)));
  const services = createEmulatorServices(platform, origins);
  await applySignInShortcut(services).catch(console.error);
  registerApp(services);
}
