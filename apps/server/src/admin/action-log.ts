import { userInfo } from 'node:os';
import type { DatabaseContext } from './context.ts';

interface AdminAction {
  /** As typed, such as "offers withdraw". */
  command: string;
  /** An id or a file path. The log outlives accounts, so it holds no member's name or address. */
  subject: string;
  detail?: string;
}

/** Call it in the transaction of the change, so that neither commits without the other. */
export async function logAdminAction(
  ctx: DatabaseContext,
  { command, subject, detail = '' }: AdminAction,
): Promise<void> {
  await ctx.db
    .insertInto('adminActions')
    .values({ performedAt: ctx.now, operator: getOperatorName(), command, subject, detail })
    .execute();
}

function getOperatorName(): string {
  try {
    return process.env.SUDO_USER ?? userInfo().username;
  } catch {
    // A container can run under a uid that has no account.
    return `uid ${process.getuid?.()}`;
  }
}
