/** Returns whether `error` is an Admin SDK error whose `code`, a gRPC status or an Auth code, is in `codes`. */
export function hasErrorCode(error: unknown, ...codes: (string | number)[]): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && codes.some((code) => code === error.code);
}
