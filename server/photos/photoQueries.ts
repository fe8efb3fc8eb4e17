import { and, eq, ne, sql } from 'drizzle-orm';
import { lockUser } from '../auth/users';
import { runTransaction, type QueryExecutor } from '../database/database';
import { photos } from '../database/schema';
import { ApiError } from '../http/apiError';
import type { ServerContext } from '../serverContext';

export interface PhotoKey {
  userId: string;
  id: string;
}

async function sumOtherPhotoBytes(executor: QueryExecutor, key: PhotoKey): Promise<number> {
  const [total] = await executor
    .select({ byteCount: sql`sum(octet_length(${photos.content}))`.mapWith(Number) })
    .from(photos)
    .where(and(eq(photos.userId, key.userId), ne(photos.id, key.id)));
  return total?.byteCount ?? 0;
}

/** Inserts or replaces a photo; throws `storage_limit_reached` past `limits.photoBytesPerUser`. */
export function savePhoto(context: ServerContext, key: PhotoKey, content: Buffer): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await lockUser(transaction, key.userId);
    const totalBytes = (await sumOtherPhotoBytes(transaction, key)) + content.length;
    if (totalBytes > context.limits.photoBytesPerUser) {
      throw new ApiError(
        'storage_limit_reached',
        'Your photo storage is full, so this photo stays on this device only.',
      );
    }
    const uploadedAt = context.getNow();
    await transaction
      .insert(photos)
      .values({ ...key, content, uploadedAt })
      .onConflictDoUpdate({
        target: [photos.userId, photos.id],
        set: { content: sql`excluded.content`, uploadedAt },
      });
  });
}

export async function listPhotoIds(executor: QueryExecutor, userId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.userId, userId));
  return rows.map((row) => row.id);
}

export async function findPhoto(
  executor: QueryExecutor,
  key: PhotoKey,
): Promise<Buffer | undefined> {
  const [photo] = await executor
    .select({ content: photos.content })
    .from(photos)
    .where(and(eq(photos.userId, key.userId), eq(photos.id, key.id)));
  return photo?.content;
}
