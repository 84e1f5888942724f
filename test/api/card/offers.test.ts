import { addDays } from 'date-fns/addDays';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createOffer, redeemOffer } from '../../support/offers.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.db.deleteFrom('offers').execute());
const member = await createUser(server, { displayName: 'Asha Rao' });

async function openPage(url, options) {
  const response = await fetch(url, options);
  const html = await response.text();
  return { response, html, heading: /<h1[^>]*>(.*)<\/h1>/.exec(html)[1] };
}

function markUsed(url) {
  return openPage(url, { method: 'POST', body: new URLSearchParams() });
}

function getDate(dayOffset) {
  return addDays(server.clock.getNow(), dayOffset);
}

describe('the member card', () => {
  test('holds no user id or session token', async () => {
    const { url } = await member.api.getMemberCard();
    expect(url).not.toContain(member.id);
    expect(url).not.toContain(member.token);
  });

  test('opens a page that confirms membership without a name', async () => {
    const { heading, html } = await openPage((await member.api.getMemberCard()).url);
    expect(heading).toBe('Turnout member');
    expect(html).not.toContain('Asha');
  });

  test('is not recognised while the account is suspended', async () => {
    const user = await createUser(server);
    const { url } = await user.api.getMemberCard();
    await server.db
      .updateTable('users')
      .set({ suspendedAt: getDate(0) })
      .where('id', '=', user.id)
      .execute();
    expect((await openPage(url)).heading).toBe('Not recognised');
  });

  test('stops working once it is replaced', async () => {
    const oldCard = await member.api.getMemberCard();
    const newCard = await member.api.replaceMemberCard();
    expect((await openPage(oldCard.url)).heading).toBe('Not recognised');
    expect((await openPage(newCard.url)).heading).toBe('Turnout member');
  });
});

describe.each([
  ['upcoming', { validFrom: getDate(1) }],
  ['expired', { validFrom: getDate(-2), validTo: getDate(-1) }],
  ['withdrawn', { withdrawnAt: getDate(0) }],
])('an offer that is %s', (_status, fields) => {
  test('is not listed', async () => {
    await createOffer(server, fields);
    expect((await member.api.listOffers()).items).toEqual([]);
  });

  test('cannot be redeemed', async () => {
    const offer = await createOffer(server, fields);
    await expect(redeemOffer(member, offer)).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('an active offer', () => {
  test('shows its code only to those who redeemed it', async () => {
    const offer = await createOffer(server);
    const redemption = await redeemOffer(await createUser(server), offer);
    expect(redemption.offerCode).toBe(offer.code);
    expect(JSON.stringify(await member.api.listOffers())).not.toContain(offer.code);
  });

  test('gives each member a different code', async () => {
    const offer = await createOffer(server);
    const otherRedemption = await redeemOffer(await createUser(server), offer);
    expect((await redeemOffer(member, offer)).code).not.toBe(otherRedemption.code);
  });

  test('accepts one of several concurrent attempts', async () => {
    const offer = await createOffer(server);
    const results = await Promise.allSettled([1, 2, 3].map(() => redeemOffer(member, offer)));
    const messages = results.flatMap(({ reason }) => reason?.message ?? []);
    expect(messages).toEqual(['Already redeemed', 'Already redeemed']);
  });

  test('answers a replayed request with the same code', async () => {
    const offer = await createOffer(server);
    const redemption = await redeemOffer(member, offer, { idempotencyKey: offer.id });
    expect(await redeemOffer(member, offer, { idempotencyKey: offer.id })).toEqual(redemption);
  });

  test('is listed once across pages', async () => {
    const validTo = getDate(3);
    await Promise.all(Array.from({ length: 101 }, () => createOffer(server, { validTo })));
    const firstPage = await member.api.listOffers();
    const lastPage = await member.api.listOffers({ query: { cursor: firstPage.nextCursor } });
    expect(lastPage).toMatchObject({ items: [expect.anything()], nextCursor: null });
    expect(firstPage.items).not.toContainEqual(lastPage.items[0]);
  });
});

describe('the staff page', () => {
  test('stays valid however often it is opened', async () => {
    const { url } = await redeemOffer(member, await createOffer(server));
    await openPage(url);
    expect((await openPage(url)).heading).toBe('Valid');
  });

  test.each([
    ['in lower case', 'ab01-cd23-ef45'],
    ['without hyphens', 'AB01CD23EF45'],
    ['with spaces', 'AB01 CD23 EF45'],
    ['with letters for 0 and 1', 'ABOl-CD23-EF45'],
  ])('accepts a code typed %s', async (_description, codeText) => {
    await redeemOffer(member, await createOffer(server));
    await server.db.updateTable('redemptions').set({ code: 'AB01-CD23-EF45' }).execute();

    const { heading } = await markUsed(`${server.url}/redemptions/${codeText}`);

    expect(heading).toBe('Marked as used');
  });

  test('is never cached', async () => {
    const { url } = await redeemOffer(member, await createOffer(server));
    expect((await openPage(url)).response.headers.get('cache-control')).toBe('no-store');
  });

  test('accepts a code at only one of two tills', async () => {
    const { url } = await redeemOffer(member, await createOffer(server));
    const pages = await Promise.all([markUsed(url), markUsed(url)]);
    expect(pages.map(({ heading }) => heading).sort()).toEqual(['Marked as used', 'Used']);
  });

  test("shows a partner's markup as text", async () => {
    const { url } = await redeemOffer(member, await createOffer(server, { title: '<b>Tea</b>' }));
    expect((await openPage(url)).html).toContain('&lt;b&gt;Tea');
  });

  test.each(['/redemptions/AAAA-AAAA-AAAA', '/redemptions/%00', '/cards/123'])(
    'does not recognise %s',
    async (path) => {
      expect((await openPage(server.url + path)).response.status).toBe(404);
    },
  );

  test('refuses a code after its offer ends', async () => {
    const { url } = await redeemOffer(member, await createOffer(server));
    await server.advanceClock({ days: 8 });
    expect((await markUsed(url)).heading).toBe('Expired');
  });
});
