import { runInAutocommit, runInTransaction } from '@turnout/server/core/transaction.ts';
import { sql } from 'kysely';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

function raiseDeadlock({ db }) {
  return sql`do $$ begin raise deadlock_detected; end $$`.execute(db);
}

describe.each(Object.entries({ runInTransaction, runInAutocommit }))('%s', (_name, runWork) => {
  test('runs the work again after a deadlock', async () => {
    const work = vi.fn().mockImplementationOnce(raiseDeadlock).mockResolvedValue('done');

    expect(await runWork({ db: server.db }, work)).toBe('done');
  });

  test('fails when every attempt deadlocks', async () => {
    await expect(runWork({ db: server.db }, raiseDeadlock)).rejects.toThrow('deadlock_detected');
  });
});
