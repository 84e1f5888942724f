import { ApiError } from '@turnout/domain/api/errors.ts';
import type { FastifyInstance } from 'fastify';

/**
 * A body can hold one value for each 16 bytes of its route's size limit. Parsed and validated, a
 * body of tiny values such as `[{},{},…]` takes a hundred times its size in memory.
 */
const BYTES_PER_VALUE = 16;

export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      // Many HTTP clients send `Content-Type: application/json` even with no body.
      if (body === '') return done(null);
      const maxValueCount = Math.floor(request.routeOptions.bodyLimit / BYTES_PER_VALUE);
      if (body.length > maxValueCount && estimateValueCount(body) > maxValueCount) {
        const limit = `${maxValueCount.toLocaleString('en')} values`;
        return done(new ApiError('too-large', `That is too large to send. The limit is ${limit}.`));
      }
      void parseJson(request, body, done);
    },
  );
}

/** An upper bound: every nested value follows one of these characters, which strings can also hold. */
function estimateValueCount(json: string): number {
  let valueCount = 0;
  for (const character of json) {
    if (character === ',' || character === '[' || character === '{') valueCount += 1;
  }
  return valueCount;
}
