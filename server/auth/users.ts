import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { users } from '../database/schema';
import { createUnauthorizedError } from '../http/apiError';

export type User = typeof users.$inferSelect;

export async function findOrCreateUser(executor: QueryExecutor, email: string): Promise<User> {
  const [user] = await executor
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user) throw new Error('upsert into users returned no row');
  return user;
}

/** Throws `unauthorized` when the account was deleted after the request was authenticated. */
export async function getUser(executor: QueryExecutor, userId: string): Promise<User> {
  const [user] = await executor.select().from(users).where(eq(users.id, userId));
  if (!user) throw createUnauthorizedError();
  return user;
}

/** Like `getUser`, and serializes the writes of this user until `transaction` ends. */
export async function lockUser(transaction: QueryExecutor, userId: string): Promise<User> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
  if (!user) throw createUnauthorizedError();
  return user;
}

/** Foreign keys cascade to the user's sessions, records, pushes, photos and purchases. */
export async function deleteUser(executor: QueryExecutor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}
