import { AppError } from './app-error';

/**
 * Runs `operation`. After `timeoutMs` it aborts the operation's signal and rejects with reason `network`,
 * whether or not the operation observes the signal.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new AppError('network', `Operation exceeded timeoutMs=${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
