import { shareLinkSchema, type ShareLink } from '@turnout/domain/links/link.ts';
import type { FastifyInstance } from 'fastify';
import { createSystemContext, type SystemContext } from '../../core/context.ts';
import type { Services } from '../../core/services.ts';
import { sendPage, type Page } from '../pages/layout.ts';
import {
  findPublicCommunity,
  findPublicEvent,
  listUpcomingPublicEvents,
} from './public-content.ts';
import {
  renderCommunityPage,
  renderEventPage,
  renderInvitePage,
  renderUnavailablePage,
} from './share-pages.ts';

/** The pages that a share link opens without the phone app. They need no account and no script. */
export function registerSharePages(app: FastifyInstance, services: Services): void {
  app.get('/share/:kind/:id', { schema: { hide: true } }, async ({ params }, reply) => {
    const { data: link } = shareLinkSchema.safeParse(params);
    const page = link && (await findPage(createSystemContext(services), link));
    reply.header('cache-control', 'no-cache');
    return page ? sendPage(reply, page) : sendPage(reply.status(404), renderUnavailablePage(link));
  });
}

async function findPage(ctx: SystemContext, link: ShareLink): Promise<Page | undefined> {
  switch (link.kind) {
    case 'event': {
      const event = await findPublicEvent(ctx, link.id);
      return event && renderEventPage(ctx, event);
    }
    case 'community': {
      const [community, events] = await Promise.all([
        findPublicCommunity(ctx, link.id),
        listUpcomingPublicEvents(ctx, link.id),
      ]);
      return community && renderCommunityPage(ctx, community, events);
    }
    case 'invite': {
      const inviteLink = await ctx.db
        .selectFrom('inviteLinks')
        .select('token')
        .where('token', '=', link.id)
        .executeTakeFirst();
      return inviteLink && renderInvitePage(ctx, link);
    }
  }
}
