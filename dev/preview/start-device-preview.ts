import Constants from 'expo-constants';

import { registerApp } from '@/register-app';
import { createNativePlatform } from '@/services/native/native-platform';

import { getEmulatorOrigins, getPorts } from '../emulators/addresses';
import { createEmulatorServices } from './emulator-services';

/** Runs on a real phone or TV against the emulators on the computer that serves the bundle. */
export function startDevicePreview(): void {
  const hostUri = process.env.EXPO_PUBLIC_DEV_SERVER ?? Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${hostUri}`);
  registerApp(createEmulatorServices(createNativePlatform(), getEmulatorOrigins(hostname, getPorts(Number(port)))));
}
