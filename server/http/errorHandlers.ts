import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../database/isConnectionError';
import { ApiError } from './apiError';

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `request body must be at most ${bodyLimit} bytes`);
  }
  if (statusCode === 415) {
    return new ApiError('unsupported_media_type', 'Content-Type is not supported by this route');
  }
  if (statusCode < 500) return new ApiError('invalid_request', error.message);
  if (isConnectionError(error)) {
    return new ApiError('database_unavailable', 'Boxturtle is unavailable. Try again in a moment.');
  }
  return new ApiError('internal_error', 'Something went wrong on our side. Please try again.');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, body } = convertToApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, body.code);
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  // Fastify closes the connection, so a client that is still uploading would see EPIPE, not 413.
  if (statusCode === 413) reply.header('connection', 'keep-alive');
  if (body.resetAt) reply.header('retry-after', new Date(body.resetAt).toUTCString());
  reply.code(statusCode).send(body);
}

export function handleUnknownRoute(): never {
  throw new ApiError('not_found', 'no route matches this method and path');
}
