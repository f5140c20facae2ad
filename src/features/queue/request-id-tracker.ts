import { getErrorReason, type ErrorReason } from '@/domain/app-error';
import type { CallableName } from '@/domain/callables';

/** After these failures the server may have committed this or an earlier copy of the request. */
const INDEFINITE_REASONS: ErrorReason[] = ['network', 'unknown', 'unauthenticated', 'queue_busy'];

/** An equal input to these functions may be a new request, which a reused id would turn into no call at all. */
const REPEATABLE_FUNCTIONS: CallableName[] = ['callNextTicket', 'recallTicket'];
const RETRY_WINDOW_MS = 60_000;

interface FailedRequest {
  requestId: string;
  inputJson: string;
  failedAtMs: number;
}

/**
 * Chooses the `request_id` of each request to the function `name`. A request that repeats one with no definite
 * answer reuses its id. For a repeatable function that ends after `RETRY_WINDOW_MS`, or once a later request has
 * succeeded: an equal input is then a new request.
 * `lastSuccess` is shared by all the trackers of the app.
 */
export function createRequestIdTracker(name: CallableName, createUuid: () => string, lastSuccess: { timeMs: number }) {
  let failedRequest: FailedRequest | null = null;

  function isRetryOf({ inputJson, failedAtMs }: FailedRequest, input: object): boolean {
    if (inputJson !== JSON.stringify(input)) return false;
    if (!REPEATABLE_FUNCTIONS.includes(name)) return true;
    return Date.now() - failedAtMs <= RETRY_WINDOW_MS && lastSuccess.timeMs <= failedAtMs;
  }

  return {
    async sendRequest<Result>(input: object, send: (requestId: string) => Promise<Result>): Promise<Result> {
      const requestId = failedRequest && isRetryOf(failedRequest, input) ? failedRequest.requestId : createUuid();
      failedRequest = null;
      try {
        const result = await send(requestId);
        lastSuccess.timeMs = Date.now();
        return result;
      } catch (error) {
        if (INDEFINITE_REASONS.includes(getErrorReason(error))) {
          failedRequest = { requestId, inputJson: JSON.stringify(input), failedAtMs: Date.now() };
        }
        throw error;
      }
    },
  };
}
