import type { Mailer, SmsSender } from '@turnout/server/core/services.ts';
import type { Message } from '../app/src/control-contract.ts';
import type { ReceivedMail } from '../support/mailbox.ts';

const SMS_ADDRESS_SUFFIX = '@sms.invalid';

/** The SMS stand-in. It sends each text to the mailbox, addressed to `<number>@sms.invalid`. */
export function createSmsToMailSender(mailer: Mailer): SmsSender {
  return {
    sendSms: ({ to, text }) =>
      mailer.sendMail({ to: to + SMS_ADDRESS_SUFFIX, subject: 'Text message', text }),
  };
}

export function toMessage({ recipients, subject, text }: ReceivedMail): Message {
  const address = recipients.join(', ');
  return {
    channel: address.endsWith(SMS_ADDRESS_SUFFIX) ? 'sms' : 'mail',
    recipient: address.replace(SMS_ADDRESS_SUFFIX, ''),
    subject,
    text: text.trim(),
    code: /^\d{6}\b/.exec(text)?.[0] ?? null,
  };
}
