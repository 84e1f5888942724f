import { range } from 'es-toolkit';
import { createCoalescer } from '../../core/coalescer.ts';
import { createSystemContext } from '../../core/context.ts';
import type { Services } from '../../core/services.ts';
import { leaseNextImport } from './lease.ts';
import { createParserPool } from './parser-pool.ts';
import { runImport } from './run-import.ts';

/** How many imports one process runs at a time. Each has a thread and a database connection. */
const SLOT_COUNT = 2;

export interface ImportRunner {
  /** Resolves when the items in flight are saved. Any process can continue from there. */
  stop: () => Promise<void>;
}

/** Runs imports as soon as they are queued. The due work covers a lost signal or a dead process. */
export function startImportRunner(services: Services): ImportRunner {
  const controller = new AbortController();
  const parser = createParserPool(SLOT_COUNT);
  const runSlot = createCoalescer(async () => {
    while (!controller.signal.aborted) {
      const job = await leaseNextImport(createSystemContext(services));
      if (!job) return;
      await runImport(services, parser, job, controller.signal).catch(logFailure);
    }
  });

  function logFailure(error: unknown): void {
    services.logger.error({ err: error }, 'Running an import failed');
  }

  async function runAllSlots(): Promise<void> {
    await Promise.all(range(SLOT_COUNT).map((slot) => runSlot(`slot-${slot}`).catch(logFailure)));
  }

  services.bus.subscribe('import-queued', () => void runAllSlots());
  void runAllSlots();
  return {
    stop: async () => {
      controller.abort();
      // Each slot starts this last run only after its present one has ended.
      await runAllSlots();
      await parser.close();
    },
  };
}
