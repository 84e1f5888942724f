import { contract } from '@turnout/domain/api/contract.ts';
import { toSinglePage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { deleteMessageAsUser } from './change.ts';
import { openDirectThread } from './direct.ts';
import { listMessageChanges, listMessages } from './history.ts';
import { loadMessage } from './message-view.ts';
import { setThreadMuted } from './mutes.ts';
import { createMessageSender } from './send.ts';
import { listThreads } from './thread-list.ts';
import { loadThreadView } from './thread-view.ts';
import { listUnreadThreads, markThreadRead } from './unread.ts';

/** No write here records its `Idempotency-Key`: repeating one changes nothing in any case. */
export function createChatRoutes(services: Services): Route[] {
  const sendInBatch = createMessageSender(services);

  return [
    defineRoute(contract.listThreads, (ctx, { query }) => listThreads(ctx, query.cursor)),
    defineRoute(contract.listUnreadThreads, async (ctx) =>
      toSinglePage(await listUnreadThreads(ctx)),
    ),
    defineRoute(contract.getThread, (ctx, { params }) => loadThreadView(ctx, params.id)),
    defineRoute(contract.openDirectThread, async (ctx, { params }) => {
      const threadId = await runInTransaction(ctx, (writeCtx) =>
        openDirectThread(writeCtx, params.userId),
      );
      return loadThreadView(ctx, threadId);
    }),
    defineRoute(contract.markThreadRead, async (ctx, { params, body }) => {
      await runInTransaction(ctx, (writeCtx) =>
        markThreadRead(writeCtx, params.id, body.throughSeq),
      );
      return {};
    }),
    defineWriteRoute(contract.setThreadMuted, {
      apply: (ctx, { params, body }) => setThreadMuted(ctx, params.id, body.isMuted),
      respond: (ctx, { params }) => loadThreadView(ctx, params.id),
    }),
    defineRoute(contract.listMessages, (ctx, { params, query }) =>
      listMessages(ctx, params.id, query.cursor),
    ),
    defineRoute(contract.listMessageChanges, (ctx, { params, query }) =>
      listMessageChanges(ctx, params.id, query),
    ),
    defineRoute(contract.sendMessage, async (ctx, { params, body }) => {
      await sendInBatch(params.id, { ...body, id: params.messageId, senderId: ctx.userId });
      return loadMessage(ctx, params.messageId);
    }),
    defineRoute(contract.deleteMessage, async (ctx, { params }) => {
      await runInTransaction(ctx, (writeCtx) =>
        deleteMessageAsUser(writeCtx, params.id, params.messageId),
      );
      return loadMessage(ctx, params.messageId);
    }),
  ];
}
