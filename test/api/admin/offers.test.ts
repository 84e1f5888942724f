import { afterAll, beforeEach, expect, test } from 'vitest';
import { runAdmin, runAdminOnFile } from '../../support/admin.ts';
import { createOffer, redeemOffer } from '../../support/offers.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const HEADER = 'partnerName,title,terms,validFrom,validTo,code';
const COFFEE_CSV = `${HEADER}\nLakeside Café,Free flat white,One each,2020-01-01,2099-06-30,COFFEE`;

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.db.deleteFrom('offers').execute());
const member = await createUser(server);

function importOffers(content, ...options) {
  return runAdminOnFile(server, ['offers', 'import', ...options], 'offers.csv', content);
}

async function listOffers() {
  return (await member.api.listOffers()).items;
}

test('an imported offer runs to the end of its last day in the given zone', async () => {
  await importOffers(COFFEE_CSV, '--time-zone', 'Asia/Tokyo');
  expect(await listOffers()).toMatchObject([
    { partnerName: 'Lakeside Café', validTo: '2099-06-30T14:59:59.999Z' },
  ]);
});

test('an import updates a stored offer and keeps its redemptions', async () => {
  const redemption = await redeemOffer(member, await createOffer(server, { code: 'COFFEE' }));
  await importOffers(COFFEE_CSV);
  expect(await listOffers()).toMatchObject([{ title: 'Free flat white', redemption }]);
});

test('a dry run reports the changes and saves none', async () => {
  const { stdout } = await importOffers(COFFEE_CSV, '--dry-run');
  expect(stdout).toContain('1 added, 0 updated, 0 unchanged');
  expect(await listOffers()).toEqual([]);
});

test('one faulty row stops the whole import', async () => {
  const result = await importOffers(`${COFFEE_CSV}\nGym,,None,2020-01-01,2099-01-01,GYM`);
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: 'Row 3: title is required.\nNothing was imported.\n',
  });
  expect(await listOffers()).toEqual([]);
});

test('a file in another encoding is refused with the option that reads it', async () => {
  const { stderr } = await importOffers(Buffer.from(COFFEE_CSV, 'latin1'));
  expect(stderr).toContain('--encoding windows-1252');
});

test('the list counts redeemed and used codes', async () => {
  const offer = await createOffer(server);
  await redeemOffer(await createUser(server), offer);
  await fetch((await redeemOffer(member, offer)).url, { method: 'POST' });
  const { stdout } = await runAdmin(server, ['offers', 'list']);
  expect(stdout).toMatch(new RegExp(`${offer.id} .* active +2 +1\n`));
});

test('withdrawing an offer expires its codes', async () => {
  const offer = await createOffer(server);
  const { url } = await redeemOffer(member, offer);
  await runAdmin(server, ['offers', 'withdraw', offer.id]);
  expect(await (await fetch(url)).text()).toContain('This offer was withdrawn');
});

test('a change appears in the log', async () => {
  const offer = await createOffer(server, { withdrawnAt: new Date() });
  await runAdmin(server, ['offers', 'restore', offer.id]);
  const { stdout } = await runAdmin(server, ['log', '--limit', '1']);
  expect(stdout).toContain(`offers restore  ${offer.id}  Free coffee (Lakeside Café)`);
});

test('a missing setting is named without a stack trace', async () => {
  expect(await runAdmin(server, ['offers', 'list'], { DATABASE_URL: undefined })).toMatchObject({
    exitCode: 1,
    stderr: 'Invalid settings:\n  DATABASE_URL: is required\n',
  });
});
