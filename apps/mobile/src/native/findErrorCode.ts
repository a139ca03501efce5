/** The `code` of an error from a native module. */
export function findErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}
