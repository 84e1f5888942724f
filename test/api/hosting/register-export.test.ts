import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createNumberedNames, seedRegistrants, setCheckIn } from '../../support/hosting.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createFullEvent } from './full-event.ts';

const server = await startTestServer();
afterAll(server.close);

async function exportLines(host, event) {
  return new TextDecoder()
    .decode(await host.api.exportRegister({ params: event }))
    .trim()
    .split('\r\n');
}

describe('the exported register', () => {
  test('has a row for each person', async () => {
    const { host, event, attendee } = await createFullEvent(server);
    await setCheckIn(host, event, attendee);
    await host.api.addGuest({
      params: { id: event.id, guestId: randomUUID() },
      body: { name: 'Zoë "Z", Jr' },
    });
    expect(await exportLines(host, event)).toEqual([
      '"Name","Status","Waitlist position","Checked in","Walk-in","No-show"',
      '"User 1","Going",,Yes,No,No',
      '"User 2","Waitlist",1,No,No,No',
      '"Zoë ""Z"", Jr","Guest",,Yes,Yes,No',
    ]);
  });

  test('turns no name into a formula', async () => {
    const { host, event } = await createFullEvent(server);
    const names = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1'];
    await seedRegistrants(server, event, names, 'invited');
    const nameCells = (await exportLines(host, event)).slice(3).map((line) => line.split(',')[0]);
    expect(nameCells).toEqual(names.map((name) => `"'${name}"`));
  });

  test('goes beyond the first page', async () => {
    const { host, event } = await createFullEvent(server);
    await seedRegistrants(server, event, createNumberedNames(1000), 'waitlist');
    expect(await exportLines(host, event)).toHaveLength(1003);
  });
});
