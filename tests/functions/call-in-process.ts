import { PROJECT_ID } from '../../dev/emulators/addresses';

/**
 * Runs the handler of `callable` as `user` in this process, against the emulators, so that a test can control how it
 * interleaves with another request. Rejects with `{ reason, params }` for a refusal.
 */
export async function callInProcess(callable, user, data) {
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  const token = JSON.parse(Buffer.from(user.idToken.split('.')[1], 'base64url').toString());
  try {
    return await callable.run({ data, auth: { uid: user.id, token } });
  } catch (error) {
    throw Object.assign(error, error.details);
  }
}

/** Delays the next call of the async method `target[methodName]` until `operation` has finished. */
export function runBeforeNextCall(target, methodName, operation) {
  const spy = jest.spyOn(target, methodName).mockImplementation(async function (...args) {
    spy.mockRestore();
    await operation();
    return this[methodName](...args);
  });
}
