import isError from 'lodash/isError';

export function getRootCause(error: Error): Error {
  return isError(error.cause) ? getRootCause(error.cause) : error;
}

/** Returns a system error code such as `ECONNREFUSED`, or a PostgreSQL SQLSTATE. */
export function getErrorCode(error: Error): string | undefined {
  return 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

/** Returns one line for a start-up failure. The `AggregateError` of a connect has no message. */
export function formatStartupError(error: unknown): string {
  if (!isError(error)) return String(error);
  const cause = getRootCause(error);
  return cause.message || (getErrorCode(cause) ?? cause.name);
}
