import type { SystemWriteContext } from '../../core/context.ts';
import { signalUsers } from '../../realtime/signals.ts';
import type { LockedEvent } from './locks.ts';

/** Refreshes the host's open dashboard and register. */
export function signalRegisterChanged(ctx: SystemWriteContext, { hostId }: LockedEvent): void {
  if (hostId) signalUsers(ctx, 'hosting', [hostId]);
}
