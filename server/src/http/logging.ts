import type { FastifyError, FastifyServerOptions } from 'fastify';
import type { LogStream } from '../dependencies';

type LoggedError = { type: string; message: string; stack: string };

/** Logs the error's code in place of its message, in which SMTP servers and PostgreSQL quote addresses and values. */
function serializeError(error: FastifyError): LoggedError {
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return {
    type: error.constructor.name,
    message: error.code ?? 'no error code',
    stack: stackFrames.join('\n'),
  };
}

/** Requests are logged by route pattern, because a URL can hold a device token or a menu slug. */
export function createLoggerOptions(
  stream: LogStream | undefined,
): FastifyServerOptions['logger'] {
  if (!stream) {
    return false;
  }
  return {
    stream,
    serializers: {
      req: request => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: serializeError,
    },
  };
}
