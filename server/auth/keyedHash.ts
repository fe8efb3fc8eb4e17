import { createHmac } from 'node:crypto';

/** HMAC-SHA-256, for values that a plain hash would not protect from enumeration. */
export function createKeyedHash(authSecret: string, value: string): string {
  return createHmac('sha256', authSecret).update(value).digest('base64url');
}
