import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Services } from '../../core/services.ts';
import { TOKEN_ALGORITHM } from '../../core/session-finder.ts';
import { addBinaryBodyRoute } from '../../http/binary-body.ts';
import { html } from '../pages/html.ts';
import { sendPage, type Page } from '../pages/layout.ts';

const PAGE_PATH = '/unsubscribe';
const TOKEN_AUDIENCE = 'unsubscribe';

const querySchema = z.object({ token: z.string() });

const CONFIRMATION_PAGE: Page = {
  title: 'Stop e-mails about your events?',
  body: html`<p>
      Turnout e-mails you when you get or lose a spot, when an event moves or is cancelled, when a
      host writes to everyone, and when a community lets you in. You'll still see all of these in
      the app.
    </p>
    <form method="post"><button>Stop these e-mails</button></form>`,
};

const UNSUBSCRIBED_PAGE: Page = {
  title: 'E-mails are off',
  body: html`<p>You can turn them back on in <a href="/settings">Settings</a>.</p>`,
};

const INVALID_LINK_PAGE: Page = {
  title: "This link doesn't work",
  body: html`<p>You can turn e-mails off in <a href="/settings">Settings</a>.</p>`,
};

/** The token never expires. It names no session, so it can do nothing but unsubscribe. */
export async function createUnsubscribeUrl(services: Services, userId: string): Promise<string> {
  const token = await new SignJWT()
    .setProtectedHeader({ alg: TOKEN_ALGORITHM })
    .setAudience(TOKEN_AUDIENCE)
    .setSubject(userId)
    .sign(services.tokenKey);
  return `${services.settings.publicUrl}${PAGE_PATH}?token=${token}`;
}

/** GET changes nothing, because mail scanners open links. POST is also RFC 8058's one-click request. */
export function registerUnsubscribePage(app: FastifyInstance, services: Services): void {
  async function handleRequest(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const userId = await readUserId(services, request);
    if (!userId) return sendPage(reply.status(400), INVALID_LINK_PAGE);
    if (request.method !== 'POST') return sendPage(reply, CONFIRMATION_PAGE);
    await services.db
      .updateTable('users')
      .set({ receivesEmail: false })
      .where('id', '=', userId)
      .execute();
    return sendPage(reply, UNSUBSCRIBED_PAGE);
  }

  // Mail clients post either form encoding, and the body holds nothing of use.
  addBinaryBodyRoute(app, {
    method: ['GET', 'POST'],
    url: PAGE_PATH,
    schema: { hide: true },
    handler: handleRequest,
  });
}

async function readUserId(
  services: Services,
  request: FastifyRequest,
): Promise<string | undefined> {
  try {
    const { token } = querySchema.parse(request.query);
    const options = { algorithms: [TOKEN_ALGORITHM], audience: TOKEN_AUDIENCE };
    return (await jwtVerify(token, services.tokenKey, options)).payload.sub;
  } catch {
    return undefined;
  }
}
