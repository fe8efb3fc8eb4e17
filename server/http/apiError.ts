import type { ApiErrorBody, ApiErrorCode } from '@boxturtle/domain';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_purchase: 400,
  unauthorized: 401,
  premium_required: 403,
  not_found: 404,
  cursor_invalid: 409,
  payload_too_large: 413,
  storage_limit_reached: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  daily_limit_reached: 429,
  internal_error: 500,
  mail_unavailable: 503,
  store_unavailable: 503,
  database_unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly body: ApiErrorBody;

  constructor(
    code: ApiErrorCode,
    message: string,
    options: ErrorOptions & { resetAt?: Date } = {},
  ) {
    super(message, options);
    this.name = 'ApiError';
    this.statusCode = STATUS_CODES[code];
    this.body = { code, message, resetAt: options.resetAt?.toISOString() };
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Please sign in again.');
}
