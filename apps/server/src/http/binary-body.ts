import { ApiError } from '@turnout/domain/api/errors.ts';
import { errorCodes, type FastifyInstance, type FastifyRequest, type RouteOptions } from 'fastify';

/** A phone that loses its signal leaves the connection open. */
const IDLE_TIMEOUT_MS = 60_000;

/** Adds a route that accepts any content type, and whose body Fastify leaves unread. */
export function addBinaryBodyRoute(app: FastifyInstance, options: RouteOptions): void {
  // Content type parsers belong to a plugin scope, not to a route.
  void app.register((scope, _options, onRegistered) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _payload, onParsed) => onParsed(null));
    scope.route(options);
    onRegistered();
  });
}

/** Yields the body's chunks. Fastify applies `bodyLimit` only to the bodies that it buffers. */
export async function* streamBinaryBody(request: FastifyRequest): AsyncGenerator<Uint8Array> {
  const { bodyLimit } = request.routeOptions;
  if (Number(request.headers['content-length']) > bodyLimit) {
    throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  }

  // Destroying the request would close the socket before a refusal could be sent.
  const chunks: AsyncIterable<Uint8Array> = request.raw.iterator({ destroyOnReturn: false });
  let byteCount = 0;
  request.raw.setTimeout(IDLE_TIMEOUT_MS);
  try {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > bodyLimit) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
      yield chunk;
    }
  } catch (error) {
    throw request.raw.errored ? new ApiError('invalid-input', 'The upload was interrupted') : error;
  } finally {
    request.raw.setTimeout(0);
    // Discards the rest, because many clients read the response only after sending the whole body.
    request.raw.resume();
  }
}
