import { connectAuthEmulator } from 'firebase/auth';

import { createFirebaseServices } from '@/services/firebase/firebase-services';
import type { AppPlatform } from '@/services/platform';
import type { Services } from '@/services/services';

import { getFunctionsBaseUrl, PROJECT_ID, type EmulatorOrigins } from '../emulators/addresses';

export function createEmulatorServices(platform: AppPlatform, origins: EmulatorOrigins): Services {
  const settings = {
    apiKey: 'emulator',
    projectId: PROJECT_ID,
    firestoreOrigin: origins.firestore,
    functionsBaseUrl: getFunctionsBaseUrl(origins),
  };
  const firebaseServices = createFirebaseServices(settings, platform.authPersistence, (auth) =>
    connectAuthEmulator(auth, origins.auth, { disableWarnings: true }),
  );
  return { ...platform.services, ...firebaseServices };
}
