// What the dev app and `dev/runner` agree on. Both import it, so it uses neither the DOM nor Node.

export const PAGE_PATHS = { desk: '/dev', mailbox: '/dev/mailbox' } as const;

export const CONTROL_API_PREFIX = '/dev/api/';

export const CONTROL_PATHS = {
  state: `${CONTROL_API_PREFIX}state`,
  messages: `${CONTROL_API_PREFIX}messages`,
  clock: `${CONTROL_API_PREFIX}clock`,
};

export interface SampleAccount {
  displayName: string;
  email: string;
  password: string;
  summary: string;
}

export interface DevState {
  /** Changes whenever the database is created anew. */
  databaseId: string;
  databaseName: string;
  /** How far the server's clock is ahead of real time. */
  clockOffsetMs: number;
  /** Empty under `--empty`. */
  sampleAccounts: SampleAccount[];
}

/** An e-mail or SMS that the server sent. */
export interface Message {
  channel: 'mail' | 'sms';
  recipient: string;
  subject: string;
  text: string;
  /** The one-time code in `text`, if there is one. */
  code: string | null;
}
