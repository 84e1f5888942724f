import { ApiError, createFieldError } from '@turnout/domain/api/errors.ts';
import type { CodePurpose } from '@turnout/domain/auth/credentials.ts';
import { CODE_LIFETIME_MINUTES } from '@turnout/domain/auth/policy.ts';
import type { ReadContext, SystemContext } from '../../core/context.ts';
import {
  consumeRateLimit,
  refundRateLimit,
  toNetworkKey,
  type RateLimit,
} from '../../core/rate-limit.ts';
import type { Services } from '../../core/services.ts';
import { loadUserAddress, type Address } from './address.ts';
import { deleteCode, generateSecrets, insertCode, type OneTimeSecrets } from './codes.ts';
import { CODES_PER_ADDRESS, CODES_PER_NETWORK, OWN_CODES_PER_ADDRESS } from './limits.ts';

const ACTIONS_BY_PURPOSE: Record<CodePurpose, string> = {
  'set-password': 'set a new Turnout password',
  'delete-account': 'delete your Turnout account',
};

export interface SecretMessage {
  subject: string;
  mailText: string;
  smsText: string;
}

/** Never reads `users`, so neither its response nor its duration reveals an account. */
export function sendCode(ctx: SystemContext, address: Address, ipAddress: string): Promise<void> {
  const { publicUrl } = ctx.services.settings;
  return sendSecrets(ctx, address, ipAddress, ({ code, linkToken }) =>
    formatSignInMessage(code, `${publicUrl}/sign-in/${linkToken}`),
  );
}

export async function sendOwnCode(
  ctx: ReadContext,
  purpose: CodePurpose,
  ipAddress: string,
): Promise<void> {
  const address = await loadUserAddress(ctx, ctx.userId);
  await sendSecrets(
    ctx,
    address,
    ipAddress,
    ({ code }) => formatOwnCodeMessage(code, purpose),
    OWN_CODES_PER_ADDRESS,
  );
}

/** Stores new one-time secrets for `address`, and sends it the message that holds them. */
export async function sendSecrets(
  ctx: SystemContext,
  address: Address,
  ipAddress: string,
  formatMessage: (secrets: OneTimeSecrets) => SecretMessage,
  addressLimit: RateLimit = CODES_PER_ADDRESS,
): Promise<void> {
  const { logger } = ctx.services;
  const sendMessage = createMessageSender(ctx.services, address);
  await consumeRateLimit(ctx, CODES_PER_NETWORK, toNetworkKey(ipAddress));
  await consumeRateLimit(ctx, addressLimit, address.value);

  const secrets = generateSecrets();
  const codeId = await insertCode(ctx, address, secrets);
  try {
    await sendMessage(formatMessage(secrets));
  } catch (error) {
    logger.error({ err: error, addressKind: address.kind }, 'Sending a one-time code failed');
    await deleteCode(ctx, codeId);
    await refundRateLimit(ctx, addressLimit, address.value);
    throw new ApiError(
      'unavailable',
      "We couldn't send your code. Check the address and try again.",
    );
  }
}

function createMessageSender(
  { mailer, sms }: Services,
  address: Address,
): (message: SecretMessage) => Promise<void> {
  const to = address.value;
  if (address.kind === 'email') {
    return ({ subject, mailText }) => mailer.sendMail({ to, subject, text: mailText });
  }
  if (!sms) throw createFieldError('phone', "Text messages aren't available. Use your e-mail.");
  return ({ smsText }) => sms.sendSms({ to, text: smsText });
}

function formatSignInMessage(code: string, linkUrl: string): SecretMessage {
  const subject = `${code} is your Turnout code`;
  const mailText = [
    `${subject}.`,
    `Type it into the app, or open this link to sign in:\n${linkUrl}`,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share the code or the link with anyone.`,
    "If you didn't ask for it, you can ignore this message.",
  ].join('\n\n');
  return { subject, mailText, smsText: `${subject}. Or open ${linkUrl}` };
}

function formatOwnCodeMessage(code: string, purpose: CodePurpose): SecretMessage {
  const subject = `${code} is your code to ${ACTIONS_BY_PURPOSE[purpose]}`;
  const mailText = [
    `${subject}.`,
    `Type it into the app. It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
    "It was asked for on a device where you're signed in. If that wasn't you, set a new password in Settings, which signs out your other devices.",
  ].join('\n\n');
  return { subject, mailText, smsText: `${subject}. Don't share it.` };
}
