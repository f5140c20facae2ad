import { FirebaseError } from 'firebase/app';

import { AppError, type ErrorReason } from '@/domain/app-error';
import { runWithTimeout } from '@/domain/timeout';

const REASONS_BY_CODE: Record<string, ErrorReason> = {
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
  'auth/invalid-credential': 'wrong_credentials',
  'auth/invalid-login-credentials': 'wrong_credentials',
  'auth/invalid-email': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/user-disabled': 'account_disabled',
  'auth/user-token-expired': 'session_expired',
  'auth/invalid-user-token': 'session_expired',
  'auth/invalid-refresh-token': 'session_expired',
  'auth/email-already-in-use': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/too-many-requests': 'rate_limited',
  'auth/quota-exceeded': 'rate_limited',
  unavailable: 'network',
  'deadline-exceeded': 'network',
  'permission-denied': 'permission_denied',
  unauthenticated: 'unauthenticated',
};

export function convertFirebaseError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const reason = error instanceof FirebaseError ? REASONS_BY_CODE[error.code] : undefined;
  return new AppError(reason ?? 'unknown', String(error));
}

const REQUEST_TIMEOUT_MS = 15_000;

/** Runs an SDK request with a timeout, and rejects with an AppError. */
export async function runFirebaseRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await runWithTimeout(REQUEST_TIMEOUT_MS, request);
  } catch (error) {
    throw convertFirebaseError(error);
  }
}
