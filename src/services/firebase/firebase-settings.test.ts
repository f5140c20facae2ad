import { parseFirebaseSettings } from './firebase-settings';

const buildSettings = { FIREBASE_API_KEY: 'key', FIREBASE_PROJECT_ID: ' clinic ', FUNCTIONS_REGION: 'europe-west1' };

test('builds HTTPS addresses from the build settings', () => {
  expect(parseFirebaseSettings(buildSettings)).toEqual({
    settings: {
      apiKey: 'key',
      projectId: 'clinic',
      firestoreOrigin: 'https://firestore.googleapis.com',
      functionsBaseUrl: 'https://europe-west1-clinic.cloudfunctions.net',
    },
  });
});

test('names each missing or blank setting', () => {
  expect(parseFirebaseSettings({ FIREBASE_API_KEY: ' ', FUNCTIONS_REGION: 'us-central1' })).toEqual({
    missingNames: ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID'],
  });
});
