import { z } from 'zod';

import { AppError } from '@/domain/app-error';
import { runWithTimeout } from '@/domain/timeout';

import type { FirebaseSettings } from './firebase-settings';
import { postJson } from './post-json';

export interface HealthCheckResult {
  serverTimeMs: number;
  /** The unit's `queueStates.revision`. */
  revision: number;
}

export const HEALTH_CHECK_TIMEOUT_MS = 5_000;

const batchGetResponseSchema = z.tuple([
  z.object({
    readTime: z.string(),
    found: z.object({ fields: z.object({ revision: z.object({ integerValue: z.coerce.number() }) }) }),
  }),
]);

/**
 * Reads the unit's `queueStates` document through Firestore's REST API. The SDK cannot serve as a health check: without a
 * network its listeners raise no error, and its reads hang or resolve from the cache.
 */
export function runHealthCheck(
  { firestoreOrigin, projectId }: FirebaseSettings,
  getIdToken: () => Promise<string | null>,
  unitId: string,
): Promise<HealthCheckResult> {
  const documentsPath = `projects/${projectId}/databases/(default)/documents`;
  const url = `${firestoreOrigin}/v1/${documentsPath}:batchGet`;
  const request = { documents: [`${documentsPath}/queueStates/${unitId}`] };

  return runWithTimeout(HEALTH_CHECK_TIMEOUT_MS, async (signal) => {
    const { status, body } = await postJson(url, request, { idToken: await getIdToken(), signal });
    if (status === 403) throw new AppError('permission_denied', `Health check refused for unitId=${unitId}`);
    const parsed = batchGetResponseSchema.safeParse(body);
    if (!parsed.success) throw new AppError('network', `Health check for unitId=${unitId} got HTTP ${status}`);
    const [{ readTime, found }] = parsed.data;
    return { serverTimeMs: Date.parse(readTime), revision: found.fields.revision.integerValue };
  });
}
