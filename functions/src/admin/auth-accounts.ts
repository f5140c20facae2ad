import { hasErrorCode } from '../shared/error-code';

/** Returns the result of an Admin Auth request, or null if the account does not exist. */
export async function ignoreMissingAccount<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'auth/user-not-found')) return null;
    throw error;
  }
}
