import { z } from 'zod';

/** The Firebase project and the addresses of its services. */
export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  firestoreOrigin: string;
  /** A function's URL is `<functionsBaseUrl>/<name>`. */
  functionsBaseUrl: string;
}

const identifierSchema = z
  .string()
  .trim()
  .regex(/^[\w-]+$/);

const buildSettingsSchema = z.object({
  FIREBASE_API_KEY: identifierSchema,
  FIREBASE_PROJECT_ID: identifierSchema,
  FUNCTIONS_REGION: identifierSchema,
});

/** Builds the production settings, HTTPS only, from `extra.firebase` of the app config. */
export function parseFirebaseSettings(
  buildSettings: unknown,
): { settings: FirebaseSettings } | { missingNames: string[] } {
  const result = buildSettingsSchema.safeParse(buildSettings ?? {});
  if (!result.success) return { missingNames: result.error.issues.map((issue) => issue.path.join('.')) };

  const { FIREBASE_API_KEY: apiKey, FIREBASE_PROJECT_ID: projectId, FUNCTIONS_REGION: region } = result.data;
  return {
    settings: {
      apiKey,
      projectId,
      firestoreOrigin: 'https://firestore.googleapis.com',
      functionsBaseUrl: `https://${region}-${projectId}.cloudfunctions.net`,
    },
  };
}
