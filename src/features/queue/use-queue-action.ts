import { useRef, useState } from 'react';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';
import { useCallableMutation } from '@/services/hooks/use-callable';
import { memoizeByServices, useServices } from '@/services/services-context';

import { createRequestIdTracker } from './request-id-tracker';

type QueueActionName = {
  [Name in CallableName]: CallableInput<Name> extends { request_id: string; unit_id: string } ? Name : never;
}[CallableName];

interface RunOptions<Name extends QueueActionName> {
  /** Both callbacks also run after the component has unmounted, as a snapshot often precedes the response. */
  onSuccess?: (result: CallableOutput<Name>) => void;
  onError?: (error: unknown) => void;
}

/** A response can arrive between the two taps of a double tap, so a successful action stays pending this long. */
const DOUBLE_TAP_INTERVAL_MS = 500;

const getLastSuccess = memoizeByServices(() => ({ timeMs: 0 }));

/**
 * A mutation for the queue function `name`. `runAction` adds the `request_id`, reuses it when the operator retries a
 * request that got no definite answer, and does nothing while `isPending`.
 */
export function useQueueAction<Name extends QueueActionName>(name: Name) {
  const services = useServices();
  const { mutateAsync, error } = useCallableMutation(name);
  const [tracker] = useState(() => createRequestIdTracker(name, services.device.createUuid, getLastSuccess(services)));
  const [isPending, setIsPending] = useState(false);
  // State would miss a second tap that arrives before the next render.
  const isLockedRef = useRef(false);

  function setLocked(isLocked: boolean): void {
    isLockedRef.current = isLocked;
    setIsPending(isLocked);
  }

  function runAction(input: Omit<CallableInput<Name>, 'request_id'>, options: RunOptions<Name> = {}): void {
    if (isLockedRef.current) return;
    setLocked(true);
    const unlockAtMs = Date.now() + DOUBLE_TAP_INTERVAL_MS;
    tracker
      .sendRequest(input, (requestId) => mutateAsync({ ...input, request_id: requestId } as CallableInput<Name>))
      .then(
        (result) => {
          setTimeout(() => setLocked(false), Math.max(0, unlockAtMs - Date.now()));
          options.onSuccess?.(result);
        },
        (failure: unknown) => {
          setLocked(false);
          options.onError?.(failure);
        },
      );
  }

  return { runAction, isPending, error };
}
