import { ApiError, createFieldError } from '@turnout/domain/api/errors.ts';
import { CODE_LIFETIME_MINUTES } from '@turnout/domain/auth/policy.ts';
import type { SystemContext } from '../../core/context.ts';
import { consumeRateLimit, refundRateLimit, toNetworkKey } from '../../core/rate-limit.ts';
import type { Services } from '../../core/services.ts';
import type { Address } from './address.ts';
import { deleteCode, generateSecrets, insertCode } from './codes.ts';
import { CODES_PER_ADDRESS, CODES_PER_NETWORK } from './limits.ts';

type MessageSender = (code: string, linkUrl: string) => Promise<void>;

/** Never reads `users`, so neither its response nor its duration reveals an account. */
export async function sendCode(
  ctx: SystemContext,
  address: Address,
  ipAddress: string,
): Promise<void> {
  const { settings, logger } = ctx.services;
  const sendMessage = createMessageSender(ctx.services, address);
  await consumeRateLimit(ctx, CODES_PER_NETWORK, toNetworkKey(ipAddress));
  await consumeRateLimit(ctx, CODES_PER_ADDRESS, address.value);

  const secrets = generateSecrets();
  const codeId = await insertCode(ctx, address, secrets);
  try {
    await sendMessage(secrets.code, `${settings.publicUrl}/sign-in/${secrets.linkToken}`);
  } catch (error) {
    logger.error({ err: error, addressKind: address.kind }, 'Sending a one-time code failed');
    await deleteCode(ctx, codeId);
    await refundRateLimit(ctx, CODES_PER_ADDRESS, address.value);
    throw new ApiError(
      'unavailable',
      "We couldn't send your code. Check the address and try again.",
    );
  }
}

function createMessageSender({ mailer, sms }: Services, address: Address): MessageSender {
  const to = address.value;
  if (address.kind === 'email') {
    return (code, linkUrl) =>
      mailer.sendMail({ to, subject: formatHeadline(code), text: formatMailText(code, linkUrl) });
  }
  if (!sms) throw createFieldError('phone', "Text messages aren't available. Use your e-mail.");
  return (code, linkUrl) =>
    sms.sendSms({ to, text: `${formatHeadline(code)}. Or open ${linkUrl}` });
}

function formatHeadline(code: string): string {
  return `${code} is your Turnout code`;
}

function formatMailText(code: string, linkUrl: string): string {
  return [
    `${formatHeadline(code)}.`,
    `Type it into the app, or open this link to sign in:\n${linkUrl}`,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share the code or the link with anyone.`,
    "If you didn't ask for it, you can ignore this message.",
  ].join('\n\n');
}
