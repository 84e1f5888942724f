import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { findFreePort } from '../../../dev/runner/network.ts';
import { createTemporaryDatabase } from '../../../dev/support/databases.ts';
import { createTestApiClient } from '../../support/api-client.ts';

// A start runs the server and Metro, and loads the sample data.
vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

function spawnDevCommand(args, environment = {}) {
  const child = spawn(process.execPath, ['dev/main.ts', ...args], {
    env: { ...process.env, ...environment },
  });
  // `close` waits for every process that inherited the pipes, so for the server and Metro too.
  const command = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (command.output += chunk));
  }
  return command;
}

describe('a failure to start is one line', () => {
  async function expectFailure(args, environment, expectedText) {
    const command = spawnDevCommand(args, environment);
    expect(await command.exitCode).toBe(1);
    expect(command.output.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  }

  test('for an unreachable database', async () => {
    const [port, closedPort] = await Promise.all([findFreePort(), findFreePort()]);
    await expectFailure(
      ['--port', port],
      { DATABASE_URL: `postgres://127.0.0.1:${closedPort}/turnout_dev` },
      `Cannot connect to PostgreSQL at 127.0.0.1:${closedPort} (ECONNREFUSED). Start it`,
    );
  });

  test('for a malformed DATABASE_URL', async () => {
    await expectFailure(
      ['--port', await findFreePort()],
      { DATABASE_URL: 'localhost:5432' },
      'DATABASE_URL is not valid',
    );
  });

  test('for a busy port', async ({ onTestFinished }) => {
    const blocker = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void blocker.close());
    await once(blocker, 'listening');
    const { port } = blocker.address();
    await expectFailure(['--port', port], {}, `Port ${port} is in use`);
  });

  test('for --reset without --empty', async () => {
    await expectFailure(
      ['--reset'],
      { DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/turnout_dev` },
      '--reset works only with --empty',
    );
  });

  test('for an unknown option', async () => {
    await expectFailure(['--emtpy'], {}, "Unknown option '--emtpy'. Options: --empty");
  });
});

describe('on a database that does not exist yet', () => {
  let database;
  let command;
  let serverUrl;
  let api;

  async function startDevCommand() {
    const port = await findFreePort();
    serverUrl = `http://127.0.0.1:${port}`;
    api = createTestApiClient({ url: serverUrl });
    command = spawnDevCommand(['--port', port], { DATABASE_URL: database.url });
    await new Promise((resolve, reject) => {
      command.child.stdout.on('data', () => command.output.includes('is running') && resolve());
      command.exitCode.then(() => reject(new Error(command.output)));
    });
  }

  function interruptDevCommand() {
    command.child.kill('SIGINT');
    return command.exitCode;
  }

  async function fetchPage(path) {
    const response = await fetch(serverUrl + path, { headers: { accept: 'text/html' } });
    return response.text();
  }

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    await database.drop();
    await startDevCommand();
  });
  afterAll(async () => {
    await interruptDevCommand();
    await database.drop();
  });

  test('the first printed sign-in works', async () => {
    const [, email, password] = command.output.match(/(\S+@example\.com) +(\S+)/);
    const { user } = await api.signIn({ body: { email, password } });
    expect(user.email).toBe(email);
  });

  test('the code sent by SMS is printed', async () => {
    await api.requestCode({ body: { phone: '+12015550123' } });
    await expect.poll(() => command.output).toMatch(/One-time code for \+12015550123: \d{6}/);
  });

  test("a screen's path serves the app", async () => {
    expect(await fetchPage('/sign-in/token')).toContain('<div id="root">');
  });

  test("a server page's path serves that page", async () => {
    expect(await fetchPage('/terms')).toMatch(/<h1[^>]*>Terms/);
  });

  test("an unknown offer code serves the server's own 404 page", async () => {
    expect(await fetchPage('/redemptions/AAAA-AAAA-AAAA')).toMatch(/<h1[^>]*>Not recognised/);
  });

  test('Ctrl-C stops every process', async () => {
    expect(await interruptDevCommand()).toBe(0);
  });
});
