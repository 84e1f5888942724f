import type { SystemWriteContext } from '../../core/context.ts';
import { signalThreadAccessChanged } from '../../realtime/signals.ts';
import type { LockedEvent } from './locks.ts';

export async function transferEvent(
  ctx: SystemWriteContext,
  event: LockedEvent,
  hostId: string,
): Promise<void> {
  await ctx.db.updateTable('events').set({ hostId }).where('id', '=', event.id).execute();
  signalThreadAccessChanged(ctx, event.threadId, [hostId]);
}
