import type { CallableErrorReason } from './callables';

/** Reasons that originate in the client or in Firebase Authentication. */
type ClientErrorReason =
  | 'network'
  | 'unknown'
  | 'wrong_credentials'
  | 'account_disabled'
  | 'session_expired'
  | 'email_in_use'
  | 'weak_password';

/** A stable failure code. The app shows the translation `errors.<reason>`. */
export type ErrorReason = CallableErrorReason | ClientErrorReason;

/** Values for the translation's placeholders. `field` names the invalid input field. */
export type ErrorParams = Record<string, string | number>;

/** The error type of the callable functions and of every service. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly reason: ErrorReason,
    message: string,
    readonly params: ErrorParams = {},
  ) {
    super(message);
  }
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof AppError ? error.reason : 'unknown';
}
