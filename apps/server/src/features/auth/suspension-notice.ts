import { ApiError } from '@turnout/domain/api/errors.ts';
import { CODE_LIFETIME_MINUTES } from '@turnout/domain/auth/policy.ts';
import type { SystemContext } from '../../core/context.ts';
import { loadUserAddress } from './address.ts';
import { sendSecrets, type SecretMessage } from './send-code.ts';

export const DELETION_PAGE_PATH = '/delete-account';

/** Deletion is never refused, so an owner who gets no session is sent a link that needs none. */
export async function refuseSuspendedUser(
  ctx: SystemContext,
  userId: string,
  ipAddress: string,
): Promise<never> {
  const { operatorEmail, publicUrl } = ctx.services.settings;
  const notice = `Your Turnout account is suspended. To appeal, write to ${operatorEmail}.`;
  const address = await loadUserAddress(ctx, userId);
  try {
    await sendSecrets(ctx, address, ipAddress, ({ linkToken }) =>
      formatDeletionMessage(notice, `${publicUrl}${DELETION_PAGE_PATH}/${linkToken}`),
    );
  } catch (error) {
    // A rate limit or a failed delivery must not hide the reason for the refusal.
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError('forbidden', `${notice} For a link to delete it, try again later.`);
  }
  throw new ApiError('forbidden', `${notice} To delete it, use the link we've just sent you.`);
}

function formatDeletionMessage(notice: string, linkUrl: string): SecretMessage {
  const instruction = `To delete it instead, open this link within ${CODE_LIFETIME_MINUTES} minutes:`;
  return {
    subject: 'Your Turnout account is suspended',
    mailText: `${notice}\n\n${instruction}\n${linkUrl}`,
    smsText: `${notice} ${instruction} ${linkUrl}`,
  };
}
