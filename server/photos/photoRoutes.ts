import { MAX_PHOTO_BYTES } from '@boxturtle/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../http/apiError';
import type { ServerContext } from '../serverContext';
import { isRecordId, RECORD_ID_MESSAGE } from '../sync/recordId';
import { findPhoto, listPhotoIds, savePhoto, type PhotoKey } from './photoQueries';

interface PhotoRoute {
  Params: { id: string };
}

const JPEG_MEDIA_TYPE = 'image/jpeg';
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function isJpeg(body: unknown): body is Buffer {
  return Buffer.isBuffer(body) && body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

function getPhotoKey({ params, session }: FastifyRequest<PhotoRoute>): PhotoKey {
  if (!isRecordId(params.id)) throw new ApiError('invalid_request', RECORD_ID_MESSAGE);
  return { userId: session.userId, id: params.id };
}

/** Replaces the content type parsers of `scope`, which must contain no other route. */
export function registerPhotoRoutes(scope: FastifyInstance, context: ServerContext): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(JPEG_MEDIA_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  scope.get('/photos', async ({ session }) => ({
    ids: await listPhotoIds(context.database, session.userId),
  }));

  scope.put<PhotoRoute>('/photos/:id', { bodyLimit: MAX_PHOTO_BYTES }, async (request) => {
    const key = getPhotoKey(request);
    if (!isJpeg(request.body)) {
      throw new ApiError('unsupported_media_type', 'request body must be a JPEG image');
    }
    await savePhoto(context, key, request.body);
    return { id: key.id };
  });

  scope.get<PhotoRoute>('/photos/:id', async (request, reply) => {
    const content = await findPhoto(context.database, getPhotoKey(request));
    if (!content) throw new ApiError('not_found', 'no photo has this id');
    return reply.type(JPEG_MEDIA_TYPE).header('x-content-type-options', 'nosniff').send(content);
  });
}
