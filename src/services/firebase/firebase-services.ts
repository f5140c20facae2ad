import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';

import type { FirebaseServices } from '../services';
import { createAuthService } from './auth-service';
import { createDatabaseService } from './database-service';
import type { FirebaseSettings } from './firebase-settings';
import { createFunctionsService } from './functions-service';
import { runHealthCheck } from './health-check';

/** `configureAuth` runs before Auth sends its first request. */
export function createFirebaseServices(
  settings: FirebaseSettings,
  authPersistence: Persistence,
  configureAuth?: (auth: Auth) => void,
): FirebaseServices {
  const app = initializeApp({ apiKey: settings.apiKey, projectId: settings.projectId });
  const firebaseAuth = initializeAuth(app, { persistence: authPersistence });
  configureAuth?.(firebaseAuth);

  const firestoreUrl = new URL(settings.firestoreOrigin);
  const firestore = initializeFirestore(app, {
    host: firestoreUrl.host,
    ssl: firestoreUrl.protocol === 'https:',
    // The default cache keeps up to 40 MB of documents that no listener needs, names included, so the heap grows with each call.
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });

  const auth = createAuthService(firebaseAuth);
  return {
    auth,
    database: createDatabaseService(firestore, (unitId) => runHealthCheck(settings, auth.getIdToken, unitId)),
    functions: createFunctionsService(settings.functionsBaseUrl, auth.getIdToken),
  };
}
