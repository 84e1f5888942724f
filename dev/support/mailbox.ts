import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  /** The envelope recipients. */
  recipients: string[];
  subject: string;
  text: string;
  headers: ParsedMail['headers'];
}

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. A message is here before its sender's SMTP call resolves. */
  messages: ReceivedMail[];
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps messages in memory and relays none. */
export async function startMailbox(onMessage?: (mail: ReceivedMail) => void): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '', headers }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        const mail = { recipients, subject, text, headers };
        messages.push(mail);
        onMessage?.(mail);
        done();
      }, done);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mailbox connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
