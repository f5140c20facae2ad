import { registerApp } from '@/register-app';
import { createNativePlatform } from '@/services/native/native-platform';

import { getEmulatorOrigins, getPorts } from '../emulators/addresses';
import { createEmulatorServices } from './emulator-services';

/** Runs on a real phone or TV against the emulators on the computer that serves the bundle. */
export function startDevicePreview(): void {
  // In a debug build, @expo/metro-runtime sets window.location to the server of the bundle.
  const { hostname, port } = window.location;
  registerApp(createEmulatorServices(createNativePlatform(), getEmulatorOrigins(hostname, getPorts(Number(port)))));
}
