import type { Persistence } from 'firebase/auth';

import type { PlatformServices } from './services';

export interface AppPlatform {
  services: PlatformServices;
  /** Where Firebase Auth keeps the credential. */
  authPersistence: Persistence;
}
