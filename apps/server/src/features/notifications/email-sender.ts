import { createCoalescer } from '../../core/coalescer.ts';
import { createSystemContext } from '../../core/context.ts';
import type { Services } from '../../core/services.ts';
import { sendOwedEmails } from './email.ts';

export interface EmailSender {
  /** Resolves when the batch in flight has ended. The rest stays owed. */
  stop: () => Promise<void>;
}

/** Sends e-mails as soon as they are committed. The due work retries, and covers a lost signal. */
export function startEmailSender(services: Services): EmailSender {
  const controller = new AbortController();
  const requestRun = createCoalescer(() =>
    sendOwedEmails(createSystemContext(services), controller.signal),
  );
  let lastRun = Promise.resolve();
  function startRun(): void {
    lastRun = requestRun('owed-emails').catch((error: unknown) =>
      services.logger.error({ err: error }, 'Sending e-mails failed'),
    );
  }
  services.bus.subscribe('user:notifications', startRun);
  services.bus.subscribe('mail-queued', startRun);
  return {
    stop: () => {
      controller.abort();
      return lastRun;
    },
  };
}
