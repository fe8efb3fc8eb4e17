import type { FastifyLoggerOptions } from 'fastify';
import { getErrorCode, getRootCause } from '../errorDetails';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/** Returns `error.stack` without the message that precedes its frames. */
function getStackFrames({ stack = '', message }: Error): string {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}

/**
 * Keeps user content out of the log. A request is logged by its route pattern, not its URL, and an
 * error without its message, which can quote query parameters or an email address.
 */
export function createLoggerOptions(options: LogOptions = {}): FastifyLoggerOptions {
  return {
    ...options,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => {
        const cause = getRootCause(error);
        return {
          type: cause.constructor.name,
          code: getErrorCode(cause),
          message: '[redacted]',
          stack: getStackFrames(cause),
        };
      },
    },
  };
}
