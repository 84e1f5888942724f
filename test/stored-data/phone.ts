import { DatabaseSync } from 'node:sqlite';
import { commands } from '@turnout/client/commands.ts';
import { createRecordingStore } from '@turnout/client/platform/recording-store.ts';
import { createFixTable } from '../../apps/phone/src/adapters/fix-table.ts';
import { createDevice } from '../support/device.ts';
import { toExpoDatabase } from './sqlite.ts';

/** A device with every command, whose fixes go through the phone's own table into SQLite. */
export function createPhone(server) {
  const device = createDevice(server, commands);
  const { storage, tracking, network } = device.platform;
  const recordingsDatabase = new DatabaseSync(':memory:');
  const fixTable = createFixTable(async () => toExpoDatabase(recordingsDatabase));
  tracking.recordings = createRecordingStore(storage, fixTable);

  const acceptedWrites = [];
  const sendRequest = network.fetch;
  network.fetch = async (url, init) => {
    const response = await sendRequest(url, init);
    if (response.ok && init.method !== 'GET') {
      const body = typeof init.body === 'string' ? JSON.parse(init.body) : {};
      acceptedWrites.push({ request: `${init.method} ${url.replace(server.url, '')}`, body });
    }
    return response;
  };

  return Object.assign(device, { recordingsDatabase, acceptedWrites });
}

/** Goes online, and resolves once the outbox is empty. Rejects at the first refusal. */
export function sendOutbox(phone) {
  return new Promise((resolve, reject) => {
    phone.session.outbox.store.subscribe(({ entries }) => {
      const entry = entries.find(({ refusal }) => refusal !== null);
      if (entry) reject(new Error(`Entry of type ${entry.type} was refused: ${entry.refusal}`));
      if (entries.length === 0) resolve();
    });
    phone.setOffline(false);
  });
}
