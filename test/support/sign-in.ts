import { randomUUID } from 'node:crypto';
import { createTestApiClient } from './api-client.ts';

export const STRONG_PASSWORD = 'canal towpath at dawn';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Extracts the one-time code, and any sign-in link, from the text of an e-mail or SMS. */
export function parseSecrets(text) {
  const [linkUrl, linkToken] = text.match(/http\S+\/sign-in\/(\S+)/) ?? [];
  return { code: text.match(/^\d{6}/)[0], linkUrl, linkToken };
}

/** The secrets in the newest e-mail to `email`. */
export function readSecrets(server, email) {
  const mail = server.mailbox.messages.findLast(({ recipients }) => recipients.includes(email));
  return parseSecrets(mail.text);
}

export async function requestSecrets(server, email) {
  await server.anonymousApi.requestCode({ body: { email } });
  return readSecrets(server, email);
}

/** Signs in by e-mailed code, and sets `password` if it is given. */
export async function signInByCode(server, email, password) {
  const { code } = await requestSecrets(server, email);
  const { token, user } = await server.anonymousApi.signIn({ body: { email, code, password } });
  return { ...user, token, api: createTestApiClient(server, token) };
}

export function toWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** An SMS sender that keeps its messages in memory. */
export function createFakeSmsSender() {
  const messages = [];
  return {
    messages,
    sendSms: async (message) => {
      messages.push(message);
    },
  };
}
