import { contract } from '@turnout/domain/api/contract.ts';
import { uniqBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { createMatrix } from '../access/matrix.ts';
import { startScenario } from '../access/scenario.ts';

const MAIL_HEADER_TEXT = 'Run\r\nBcc: copy@example.com';
const TEXTS = [
  '山田 太郎 محمد Ольга अनन्या שרה',
  'Nguye\u0302\u0303n 🏃🏽‍♀️ 𠮷',
  '<img src=x onerror="alert(1)"> &amp;',
  `O'Neil'); drop table users; -- $1 %_\\ {"a",NULL}`,
  MAIL_HEADER_TEXT,
];

const scenario = await startScenario();
const { server, users, snapshot } = scenario;
afterAll(server.close);

/** Each body field that accepts free text, and that the endpoint's response also has. */
const textFields = uniqBy(createMatrix(scenario), ({ name }) => name).flatMap((row) => {
  const { body, response } = contract[row.name];
  return Object.entries(body?.shape ?? {})
    .filter(([field, schema]) => response.shape?.[field] && schema.safeParse('Any text').success)
    .filter(([field]) => field !== 'timeZone')
    .map(([field]) => ({ ...row, field }));
});

test('the derived text fields include names, titles and messages', () => {
  expect(textFields.map(({ field }) => field)).toEqual(
    expect.arrayContaining(['displayName', 'name', 'title', 'text']),
  );
});

test.each(textFields)('$name returns $field as typed', async ({ name, roles, getInput, field }) => {
  const user = users[roles[0]];
  const input = getInput(user);
  const returnedTexts = [];

  for (const text of TEXTS) {
    const response = await user.api[name]({ ...input, body: { ...input.body, [field]: text } });
    returnedTexts.push(response[field]);
    await snapshot.revertChanges();
  }

  expect(returnedTexts).toEqual(TEXTS);
});

test('a title that looks like a mail header adds no header or recipient to an e-mail', async () => {
  const { host, stranger } = users;
  const event = await createPublishedEvent(host, { title: MAIL_HEADER_TEXT });
  await joinInOrder(event, [stranger]);
  const findMail = () =>
    server.mailbox.messages.find(({ subject }) => /^Cancelled.*Bcc: copy/s.test(subject));

  await host.api.cancelEvent({ params: event, body: {} });

  await expect.poll(findMail).toMatchObject({ recipients: [stranger.email] });
  expect(findMail().headers.has('bcc')).toBe(false);
});
