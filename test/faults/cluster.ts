import { once } from 'node:events';
import { mkdir, rename, symlink, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import {
  createTemporaryDatabase,
  runMaintenanceQuery,
  runQuery,
} from '../../dev/support/databases.ts';
import { createLocalEnvironment } from '../../dev/support/local-environment.ts';
import { startMailbox } from '../../dev/support/mailbox.ts';
import { createPhotoDirectory } from '../../dev/support/photo-directory.ts';
import { startServerProcess } from '../../dev/support/server-process.ts';
import { createTestApiClient } from '../support/api-client.ts';

/** Two production processes on loopback, which share a database, a mail server and a photo directory. */
export async function startCluster() {
  const database = await createTemporaryDatabase();
  const mailbox = await startMailbox();
  const smtpRelay = await startSmtpRelay(mailbox);
  const photoVolume = await createPhotoVolume();
  const environment = createLocalEnvironment({
    databaseUrl: database.url,
    smtpUrl: smtpRelay.url,
    photoDirectory: photoVolume.path,
    port: 0,
  });
  /** Oldest first. As at a load balancer, a killed process gets no new request. */
  const processes = await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);

  return {
    processes,
    mailbox,
    get url() {
      return processes[0].url;
    },
    get anonymousApi() {
      return createTestApiClient(this);
    },
    queryRows: async (text, values) => (await runQuery(database.url, text, values)).rows,
    killProcess: () => processes.shift().stop('SIGKILL'),
    startProcess: async () => processes.push(await startServerProcess(environment)),
    /** `applicationName` is a LIKE pattern. Only this cluster's database is affected. */
    cutConnections: async (applicationName = '%') => {
      const { rowCount } = await runMaintenanceQuery(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = $1 and backend_type = 'client backend' and application_name like $2`,
        [database.name, applicationName],
      );
      if (rowCount === 0)
        throw new Error(`No connection matches applicationName ${applicationName}`);
    },
    setConnectionsAllowed: (isAllowed) =>
      runMaintenanceQuery(`alter database ${database.name} allow_connections ${isAllowed}`),
    setSmtpAvailable: smtpRelay.setAvailable,
    setPhotosWritable: photoVolume.setWritable,
    close: async () => {
      await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
      smtpRelay.close();
      await mailbox.close();
      await photoVolume.remove();
      await database.drop();
    },
  };
}

async function startSmtpRelay(mailbox) {
  const { hostname, port } = new URL(mailbox.smtpUrl);
  let isAvailable = true;
  const relay = createServer((socket) => {
    if (isAvailable) pipeline(socket, connect(Number(port), hostname), socket, noop);
    else socket.destroy();
  }).listen(0, hostname);
  await once(relay, 'listening');
  return {
    url: `smtp://${hostname}:${relay.address().port}`,
    setAvailable: (newValue) => {
      isAvailable = newValue;
    },
    close: () => relay.close(),
  };
}

/** Permissions do not bind root, so an unwritable directory is a link to a regular file. */
async function createPhotoVolume() {
  const parent = await createPhotoDirectory();
  const toPath = (name) => path.join(parent.path, name);
  async function setWritable(isWritable) {
    await symlink(isWritable ? 'directory' : 'file', toPath('new-link'));
    await rename(toPath('new-link'), toPath('link'));
  }
  await mkdir(toPath('directory'));
  await writeFile(toPath('file'), '');
  await setWritable(true);
  return { path: toPath('link'), setWritable, remove: parent.remove };
}
