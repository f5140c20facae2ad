import { z } from 'zod';

import { AppError, type ErrorReason } from '@/domain/app-error';
import { contracts, type CallableInput, type CallableName, type CallableOutput } from '@/domain/callables';
import { runWithTimeout } from '@/domain/timeout';

import { postJson } from './post-json';

export interface FunctionsService {
  /**
   * Rejects with an AppError. After reason `network` or `unknown` the server may still have committed the change.
   * `timeoutMs` includes getting the ID token.
   */
  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    options?: { timeoutMs?: number },
  ): Promise<CallableOutput<Name>>;
}

const DEFAULT_TIMEOUT_MS = 15_000;

const resultBodySchema = z.object({ result: z.unknown() });
const errorBodySchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.object({ reason: z.string(), params: z.record(z.string(), z.union([z.string(), z.number()])) }),
  }),
});

function buildCallableError(name: CallableName, status: number, body: unknown): AppError {
  const parsed = errorBodySchema.safeParse(body);
  if (!parsed.success) return new AppError(status === 401 ? 'unauthenticated' : 'unknown', `${name}: HTTP ${status}`);
  const { message, details } = parsed.data.error;
  return new AppError(details.reason as ErrorReason, message, details.params);
}

/**
 * Implements the documented HTTPS callable protocol with `fetch`. The SDK's `httpsCallable` cannot abort a request,
 * so a timed-out "Call next" would hold its connection and could still reach the server minutes later.
 */
export function createFunctionsService(baseUrl: string, getIdToken: () => Promise<string | null>): FunctionsService {
  return {
    callFunction: (name, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) =>
      runWithTimeout(timeoutMs, async (signal) => {
        const access: string = contracts[name].access;
        const idToken = access === 'public' ? null : await getIdToken();
        const { status, body } = await postJson(`${baseUrl}/${name}`, { data: input }, { idToken, signal });
        if (status !== 200) throw buildCallableError(name, status, body);
        return contracts[name].output.parse(resultBodySchema.parse(body).result) as CallableOutput<typeof name>;
      }),
  };
}
