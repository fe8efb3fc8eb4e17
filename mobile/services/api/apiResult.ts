import type { ApiErrorBody, ApiErrorCode } from '@boxturtle/domain';
import { AxiosError } from 'axios';

/**
 * `isTemporary` is true when the same request can succeed later. `code` is null for a response
 * without the API's error body, such as a proxy's.
 */
export type ApiFailure =
  | { kind: 'unreachable'; isTemporary: true }
  | { kind: 'timeout'; isTemporary: true }
  | { kind: 'serverError'; isTemporary: true; code: ApiErrorCode | null }
  | { kind: 'rateLimited'; isTemporary: true; code: ApiErrorCode | null; resetAt: string | null }
  | { kind: 'unauthorized'; isTemporary: false }
  | { kind: 'notFound'; isTemporary: false }
  | { kind: 'rejected'; isTemporary: false; code: ApiErrorCode | null };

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
  if (error.code === AxiosError.ETIMEDOUT) return { kind: 'timeout', isTemporary: true };
  // An error with a 2xx status is a connection that closed during the response body.
  if (!error.response || error.response.status < 300) {
    return { kind: 'unreachable', isTemporary: true };
  }

  const { status, data } = error.response;
  const code = data?.code ?? null;
  if (status === 401) return { kind: 'unauthorized', isTemporary: false };
  if (status === 404) return { kind: 'notFound', isTemporary: false };
  if (status === 408) return { kind: 'timeout', isTemporary: true };
  if (status === 429) {
    return { kind: 'rateLimited', isTemporary: true, code, resetAt: data?.resetAt ?? null };
  }
  if (status >= 500) return { kind: 'serverError', isTemporary: true, code };
  return { kind: 'rejected', isTemporary: false, code };
}
