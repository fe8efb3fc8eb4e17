import type { ApiErrorBody, ApiErrorCode } from '@boxturtle/domain';
import { AxiosError } from 'axios';

/** `code` is null for a response without the API's error body, such as a proxy's. */
export type ApiFailure =
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  | { kind: 'serverError'; code: ApiErrorCode | null }
  | { kind: 'rateLimited'; code: ApiErrorCode | null; resetAt: string | null }
  | { kind: 'unauthorized' }
  | { kind: 'notFound' }
  | { kind: 'rejected'; code: ApiErrorCode | null };

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; failure: ApiFailure };

export class ApiFailureError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`API request failed: ${JSON.stringify(failure)}`);
    this.name = 'ApiFailureError';
  }
}

/** Returns `result.data`, or throws `ApiFailureError`. */
export function unwrapResult<Data>(result: ApiResult<Data>): Data {
  if (!result.ok) throw new ApiFailureError(result.failure);
  return result.data;
}

export function classifyError(error: AxiosError<Partial<ApiErrorBody> | null>): ApiFailure {
  if (error.code === AxiosError.ETIMEDOUT) return { kind: 'timeout' };
  // An error with a 2xx status is a connection that closed during the response body.
  if (!error.response || error.response.status < 300) {
    return { kind: 'unreachable' };
  }

  const { status, data } = error.response;
  const code = data?.code ?? null;
  if (status === 401) return { kind: 'unauthorized' };
  if (status === 404) return { kind: 'notFound' };
  if (status === 408) return { kind: 'timeout' };
  if (status === 429) {
    return { kind: 'rateLimited', code, resetAt: data?.resetAt ?? null };
  }
  if (status >= 500) return { kind: 'serverError', code };
  return { kind: 'rejected', code };
}
