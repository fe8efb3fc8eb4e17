import { MAX_SYNC_BODY_BYTES, MAX_SYNC_CHANGE_COUNT, type SyncResponse } from '@boxturtle/domain';
import type { FastifyInstance } from 'fastify';
import { array, object, string } from 'yup';
import { ApiError } from '../http/apiError';
import { parseBody } from '../http/parseBody';
import type { ServerContext } from '../serverContext';
import { parseCursor } from './cursor';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { validateChanges } from './validateChanges';

const syncRequestSchema = object({
  cursor: string().strict().nullable().defined(),
  changes: array().strict().required(),
});

export function registerSyncRoute(scope: FastifyInstance, context: ServerContext): void {
  scope.post(
    '/sync',
    { bodyLimit: MAX_SYNC_BODY_BYTES },
    async (request): Promise<SyncResponse> => {
      const { userId } = request.session;
      const body = parseBody(syncRequestSchema, request.body);
      if (body.changes.length > MAX_SYNC_CHANGE_COUNT) {
        throw new ApiError(
          'payload_too_large',
          `changes must have at most ${MAX_SYNC_CHANGE_COUNT} items, received ${body.changes.length}`,
        );
      }
      const cursor = parseCursor(body.cursor);
      const { validChanges, invalidChanges } = validateChanges(body.changes);
      const push = await pushChanges(context, userId, cursor, validChanges);
      const rejectedChanges = [...invalidChanges, ...push.rejectedChanges];
      return pullChanges(context.database, userId, cursor, { ...push, rejectedChanges });
    },
  );
}
