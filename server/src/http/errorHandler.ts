import { ERROR_STATUSES, type ErrorCode } from '@frimas/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable';
import { ApiError } from './ApiError';

const MAX_MESSAGE_LENGTH = 500;

const ERROR_CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(
      ERROR_CODES_BY_STATUS[error.statusCode] ?? 'invalid_request',
      error.message.slice(0, MAX_MESSAGE_LENGTH),
    );
  }
  return isDatabaseUnavailable(error)
    ? new ApiError('service_unavailable', 'the database is unavailable')
    : new ApiError('internal_error', 'internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { errorCode, message, headers } = convertToApiError(error);
  const statusCode = ERROR_STATUSES[errorCode];
  if (statusCode >= 500) {
    request.log.error({ err: error }, errorCode);
  }
  reply
    .code(statusCode)
    .headers(headers)
    .type('application/json')
    .send({ errorCode, message });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError(
    'not_found',
    `no ${request.method} route matches the path`,
  );
}
