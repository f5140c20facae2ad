/**
 * Runs `operation` unless `signal` is already aborted. Rejects as soon as `signal` aborts, whether or not the
 * operation observes it.
 */
export async function runUntilAborted<Result>(signal: AbortSignal, operation: () => Promise<Result>): Promise<Result> {
  let rejectOperation = () => {};
  try {
    return await new Promise<Result>((resolve, reject) => {
      rejectOperation = () => reject(new Error('Operation was aborted'));
      if (signal.aborted) return rejectOperation();
      signal.addEventListener('abort', rejectOperation);
      operation().then(resolve, reject);
    });
  } finally {
    signal.removeEventListener('abort', rejectOperation);
  }
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const startTimer = () => new Promise<void>((resolve) => (timer = setTimeout(resolve, delayMs)));
  await runUntilAborted(signal, startTimer).catch(() => clearTimeout(timer));
}
