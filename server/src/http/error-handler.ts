import { ERROR_STATUS_CODES, type ErrorResponse } from '@cartload/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../services/api-error';

function buildErrorResponse(error: FastifyError | ApiError): ErrorResponse {
  const { message } = error;
  if (error instanceof ApiError) return { code: error.code, message };
  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413) return { code: 'requestTooLarge', message };
  if (statusCode === 429) return { code: 'rateLimited', message };
  if (statusCode < 500) return { code: 'invalidRequest', message };
  return { code: 'internalError', message: 'Internal server error' };
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const response = buildErrorResponse(error);
  // Drizzle wraps a database error in one whose message holds the query's parameters, which are a farm's records.
  if (response.code === 'internalError') request.log.error({ err: error.cause ?? error }, 'Request failed');
  reply.status(ERROR_STATUS_CODES[response.code]).type('application/json').send(response);
}
