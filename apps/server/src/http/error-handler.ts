import {
  ApiError,
  HTTP_STATUS_BY_ERROR_CODE,
  type FieldErrors,
} from '@turnout/domain/api/errors.ts';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import { reportFailure } from '../core/failures.ts';

const MAX_REPORTED_FIELD_COUNT = 20;
const BYTES_PER_MB = 1024 * 1024;

/** Sends any error as `{ code, message, fields? }`. An unexpected one is logged, never exposed. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, fields } = error instanceof ApiError ? error : toApiError(error, request);
  void reply.status(HTTP_STATUS_BY_ERROR_CODE[code]).send({ code, message, fields });
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error.validation) return toValidationError(error.validation);
  if (error.statusCode === 413) {
    const limitMb = Math.round(request.routeOptions.bodyLimit / BYTES_PER_MB);
    return new ApiError('too-large', `That is too large to send. The limit is ${limitMb} MB.`);
  }
  if (error.statusCode === 415) {
    return new ApiError('unsupported-media-type', 'Content-Type must be application/json');
  }
  if (error.statusCode === 404) return new ApiError('not-found', 'Not found');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid-input', error.message);
  }
  return reportFailure(error, request.log);
}

function toValidationError(issues: FastifySchemaValidationError[]): ApiError {
  const fields: FieldErrors = {};
  for (const { instancePath, message = 'Invalid value' } of issues.slice(
    0,
    MAX_REPORTED_FIELD_COUNT,
  )) {
    const fieldPath = instancePath.slice(1).replaceAll('/', '.');
    if (fieldPath !== '') fields[fieldPath] ??= message;
  }
  return new ApiError('invalid-input', issues[0]?.message ?? 'Invalid input', fields);
}
