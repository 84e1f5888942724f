import type { SystemWriteContext } from '../../core/context.ts';
import { signalUsers } from '../../realtime/signals.ts';
import { getHostIds, type LockedEvent } from './locks.ts';

/** Refreshes the hosts' open dashboards and registers. */
export function signalRegisterChanged(ctx: SystemWriteContext, event: LockedEvent): void {
  signalUsers(ctx, 'hosting', getHostIds(event));
}
