import { registerApp } from '@/register-app';
import { createBrowserPlatform } from '@/services/browser/browser-platform';

import { getEmulatorOrigins, getPorts, LOOPBACK_HOST, type EmulatorOrigins } from '../emulators/addresses';
import { createEmulatorServices } from './emulator-services';
import { createKeyboardRemote } from './keyboard-remote';
import { applySignInShortcut } from './sign-in-shortcut';

declare global {
  interface Window {
    /** Set by an end-to-end test to route the app through a fault proxy. */
    beckonEmulatorOrigins?: EmulatorOrigins;
  }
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
