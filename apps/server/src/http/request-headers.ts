import { ApiError } from '@turnout/domain/api/errors.ts';
import { IDEMPOTENCY_KEY_HEADER, POSITION_HEADER } from '@turnout/domain/api/protocol.ts';
import { coordinatesSchema, type Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { FastifyRequest } from 'fastify';

const MAX_IDEMPOTENCY_KEY_LENGTH = 1000;

/** Returns the empty string, which no session matches, when there is no bearer token. */
export function readBearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function readPosition(request: FastifyRequest): Coordinates | null {
  const header = request.headers[POSITION_HEADER];
  if (typeof header !== 'string') return null;
  const [lat, lon] = header.split(',').map(Number.parseFloat);
  const { data: position } = coordinatesSchema.safeParse({ lat, lon });
  if (!position) {
    throw new ApiError(
      'invalid-input',
      `The ${POSITION_HEADER} header must be "lat,lon" in degrees`,
    );
  }
  return position;
}

export function readIdempotencyKey(request: FastifyRequest): string | undefined {
  const header = request.headers[IDEMPOTENCY_KEY_HEADER];
  if (typeof header !== 'string' || header === '') return undefined;
  if (header.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new ApiError(
      'invalid-input',
      `The ${IDEMPOTENCY_KEY_HEADER} header can have at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters`,
    );
  }
  return header;
}
