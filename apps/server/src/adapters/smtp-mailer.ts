import { createTransport } from 'nodemailer';
import type { Mailer } from '../core/services.ts';
import type { Settings } from '../core/settings.ts';

/** nodemailer's default timeouts run to ten minutes. */
const SMTP_TIMEOUT_MS = 15_000;
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer {
  const isLoopback = LOOPBACK_HOSTNAME.test(new URL(smtpUrl).hostname);
  const transport = createTransport({
    url: smtpUrl,
    // Without `requireTLS`, nodemailer sends the password in clear text when STARTTLS is absent.
    requireTLS: !isLoopback,
    // A local relay usually offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopback,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async ({ to, ...content }) => {
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ ...content, from: mailFrom, to: { name: '', address: to } });
    },
  };
}
