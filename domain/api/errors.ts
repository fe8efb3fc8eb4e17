export type ApiErrorCode =
  | 'invalid_request'
  | 'invalid_code'
  | 'unauthorized'
  | 'premium_required'
  | 'not_found'
  | 'cursor_invalid'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'storage_limit_reached'
  | 'invalid_purchase'
  | 'rate_limited'
  | 'daily_limit_reached'
  | 'mail_unavailable'
  | 'store_unavailable'
  | 'database_unavailable'
  | 'internal_error';

export interface ApiErrorBody {
  code: ApiErrorCode;
  message: string;
  /** ISO 8601 instant at which the limit of a 429 response resets. */
  resetAt?: string;
}
