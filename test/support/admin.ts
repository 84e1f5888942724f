import { execFile } from 'node:child_process';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ADMIN_ENTRY } from '../../dev/support/server-process.ts';

/** Runs the admin command on the server's database, by default with no other setting. */
export function runAdmin(server, args, environment = {}) {
  const env = { ...process.env, DATABASE_URL: server.environment.DATABASE_URL, ...environment };
  return new Promise((resolve) => {
    execFile(process.execPath, [ADMIN_ENTRY, ...args], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** Writes a file in a new directory, and runs the command as npm does when it is typed there. */
export async function runAdminOnFile(server, args, fileName, content) {
  await using directory = await mkdtempDisposable(path.join(tmpdir(), 'turnout-admin-'));
  await writeFile(path.join(directory.path, fileName), content);
  return await runAdmin(server, [...args, fileName], { INIT_CWD: directory.path });
}
