import { eq, sql } from 'drizzle-orm';
import { defineQuery, type QueryExecutor } from '../database/database';
import { users } from '../database/schema';
import { createUnauthorizedError } from '../http/apiError';

export type User = typeof users.$inferSelect;

const matchesUserId = eq(users.id, sql.placeholder('userId'));
const getUserQuery = defineQuery((executor) =>
  executor.select().from(users).where(matchesUserId).prepare('select_user'),
);
const getLockQuery = defineQuery((executor) =>
  executor.select().from(users).where(matchesUserId).for('update').prepare('lock_user'),
);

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
  const [user] = await getUserQuery(executor).execute({ userId });
  if (!user) throw createUnauthorizedError();
  return user;
}

/** Like `getUser`, and serializes the writes of this user until `transaction` ends. */
export async function lockUser(transaction: QueryExecutor, userId: string): Promise<User> {
  const [user] = await getLockQuery(transaction).execute({ userId });
  if (!user) throw createUnauthorizedError();
  return user;
}

/** Foreign keys cascade to the user's sessions, records, pushes, photos and purchases. */
export async function deleteUser(executor: QueryExecutor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}
