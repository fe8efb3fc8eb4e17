import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Database } from './database';

export function registerHealthRoute(server: FastifyInstance, database: Database): void {
  server.get('/health', { logLevel: 'silent' }, async () => {
    await database.execute(sql`select 1`);
    return { status: 'ok' };
  });
}
