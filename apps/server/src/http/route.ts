import type { Readable } from 'node:stream';
import type { Endpoint, ParsedInput, ResponseBody } from '@turnout/domain/api/endpoint.ts';
import { ApiError, hasErrorCode } from '@turnout/domain/api/errors.ts';
import type { ReadContext, SystemContext, WriteContext } from '../core/context.ts';
import { filterOutReplays } from '../core/idempotency.ts';
import { runInTransaction } from '../core/transaction.ts';

export interface RequestMetadata {
  idempotencyKey: string | undefined;
  ipAddress: string;
}

type RouteInput<E extends Endpoint> = ParsedInput<E> & RequestMetadata;

type Responder<Context, E extends Endpoint> = (
  ctx: Context,
  input: RouteInput<E>,
) => ResponseBody<E> | Promise<ResponseBody<E>>;

type PublicEndpoint = Endpoint & { isPublic: true };
type PrivateEndpoint = Endpoint & { isPublic?: never };

/** An endpoint with its handler. `bindRoutes` passes the context that the endpoint requires. */
export interface Route {
  endpoint: Endpoint;
  /** Added to a successful response. */
  responseHeaders?: Record<string, string>;
  handle(ctx: SystemContext, input: RequestMetadata): unknown;
}

export function definePublicRoute<E extends PublicEndpoint>(
  endpoint: E,
  respond: Responder<SystemContext, E>,
): Route {
  return { endpoint, handle: respond };
}

/** A signed-in route with no transaction around it: a read, or a write that opens its own. */
export function defineRoute<E extends PrivateEndpoint>(
  endpoint: E,
  respond: Responder<ReadContext, E>,
): Route {
  return { endpoint, handle: respond };
}

/** A signed-in route whose response is a file too large to hold in memory. */
export function defineStreamRoute(
  endpoint: PrivateEndpoint & { responseMediaType: string },
  openStream: (ctx: ReadContext) => Promise<Readable>,
): Route {
  return { endpoint, handle: openStream };
}

interface WriteHandlers<E extends Endpoint> {
  /** Runs in one transaction with the request's `Idempotency-Key`. A replay skips it. */
  apply: (ctx: WriteContext, input: RouteInput<E>) => Promise<void>;
  /** Runs after the commit, and for a replay, so the response is always the present state. */
  respond: Responder<ReadContext, E>;
}

export function defineWriteRoute<E extends PrivateEndpoint>(
  endpoint: E,
  { apply, respond }: WriteHandlers<E>,
): Route {
  return defineRoute(endpoint, async (ctx, input): Promise<ResponseBody<E>> => {
    await runInTransaction(ctx, async (writeCtx) => {
      const request = { userId: ctx.userId, idempotencyKey: input.idempotencyKey };
      const newRequests = await filterOutReplays(writeCtx, [request]);
      if (newRequests.length > 0) await apply(writeCtx, input);
    });
    try {
      return await respond(ctx, input);
    } catch (error) {
      // The change is committed, so the client must not take this for a refusal.
      if (!hasErrorCode(error, 'not-found', 'forbidden')) throw error;
      throw new ApiError('gone', error.message);
    }
  });
}
