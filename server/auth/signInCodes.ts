import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@boxturtle/domain';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { signInCodes } from '../database/schema';
import { addMilliseconds, MINUTE_MS } from '../time';
import { createKeyedHash } from './keyedHash';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

interface HashedCode {
  emailHash: string;
  codeHash: string;
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function hashCode(authSecret: string, email: string, code: string): HashedCode {
  return {
    emailHash: createKeyedHash(authSecret, email),
    codeHash: createKeyedHash(authSecret, `${email}:${code}`),
  };
}

/** Replaces the previous code of the same email. */
export async function saveCode(
  executor: QueryExecutor,
  { emailHash, codeHash }: HashedCode,
  now: Date,
): Promise<void> {
  const expiresAt = addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS);
  const values = { codeHash, attemptCount: 0, expiresAt };
  await executor
    .insert(signInCodes)
    .values({ emailHash, ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/**
 * Deletes the stored code and returns true if it matches. The attempt is counted before the
 * comparison, so parallel requests share `MAX_ATTEMPT_COUNT`.
 */
export async function redeemCode(
  executor: QueryExecutor,
  { emailHash, codeHash }: HashedCode,
  now: Date,
): Promise<boolean> {
  const matchesEmail = eq(signInCodes.emailHash, emailHash);
  const hasAttemptsLeft = lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT);
  const attempt = await executor
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(matchesEmail, hasAttemptsLeft, gt(signInCodes.expiresAt, now)));
  if (attempt.rowCount === 0) return false;

  const deletion = await executor
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeHash, codeHash)));
  return deletion.rowCount === 1;
}

export async function deleteExpiredCodes(executor: QueryExecutor, now: Date): Promise<void> {
  await executor.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}
