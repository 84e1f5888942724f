// Runs the real server, and beside it the fixture routes that `server.ts` calls from inside Jest.
import { once } from 'node:events';
import Fastify from 'fastify';
import createTemplateDatabase from '../../support/template-database.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createAccount, createUser } from '../../support/users.ts';

const dropTemplateDatabase = await createTemplateDatabase();
const server = await startTestServer().finally(dropTemplateDatabase);
let areaCount = 0;

const fixtures = Fastify();
fixtures.post('/accounts', () => createAccount(server));
fixtures.post('/users', ({ body }) => createUser(server, body));
fixtures.post('/areas', () => ({ lat: 10, lon: ++areaCount - 180 }));
fixtures.post('/mail', ({ body }) =>
  server.mailbox.messages.filter(({ recipients }) => recipients.includes(body.recipient)),
);

process.send({
  serverUrl: server.url,
  fixtureUrl: await fixtures.listen({ host: '127.0.0.1', port: 0 }),
});

await Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
await fixtures.close();
await server.close();
