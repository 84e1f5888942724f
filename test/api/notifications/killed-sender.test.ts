import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../../dev/support/server-process.ts';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

/** A second server process, whose SMTP server accepts a connection and never greets it. */
async function startStalledProcess() {
  const smtpServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(smtpServer, 'listening');
  onTestFinished(() => void smtpServer.close());
  const SMTP_URL = `smtp://127.0.0.1:${smtpServer.address().port}`;
  const serverProcess = await startServerProcess({ ...server.environment, SMTP_URL });
  const killServer = () => serverProcess.stop('SIGKILL');
  onTestFinished(killServer);
  return { kill: killServer, startedSending: once(smtpServer, 'connection') };
}

test('e-mails arrive although the process that was sending them is killed', async () => {
  const stalledProcess = await startStalledProcess();
  // This process waits with one batch, which leaves the rest of the six to the stalled process.
  const { mailer } = server.services;
  server.services.mailer = {
    sendMail: (mail) => stalledProcess.startedSending.then(() => mailer.sendMail(mail)),
  };
  const [host, ...attendees] = await createUsers(server, 7);
  const event = await createPublishedEvent(host);
  await joinInOrder(event, attendees);
  await host.api.cancelEvent({ params: { id: event.id }, body: {} });
  await stalledProcess.startedSending;

  await stalledProcess.kill();
  await server.advanceClock({ minutes: 3 });

  await expect
    .poll(() => new Set(server.mailbox.messages.flatMap((mail) => mail.recipients)))
    .toEqual(new Set(attendees.map((user) => user.email)));
});
