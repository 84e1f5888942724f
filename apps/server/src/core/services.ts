import type { CryptoKey } from 'jose';
import type { Logger } from 'pino';
import type { Database } from '../db/database.ts';
import type { Bus } from '../realtime/bus.ts';
import type { SessionFinder } from './session-finder.ts';
import type { Settings } from './settings.ts';

export interface Clock {
  getNow: () => Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
}

export interface SmsSender {
  /** `to` is in E.164 format. */
  sendSms: (sms: { to: string; text: string }) => Promise<void>;
}

/** Every server process must see the same files. */
export interface PhotoStore {
  /** Resolves once the file would survive a power cut. */
  writeFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  readFile: (fileName: string) => Promise<Uint8Array>;
  /** Succeeds when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
}

/** Everything that touches the outside. The entry point passes it to `createServer`. */
export interface Dependencies {
  settings: Settings;
  db: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  photos: PhotoStore;
  /** Without one, the app does not offer sign-in by phone number. */
  sms?: SmsSender;
}

/** The dependencies, plus what one server process derives from them at start. */
export interface Services extends Dependencies {
  tokenKey: CryptoKey;
  findSession: SessionFinder;
  bus: Bus;
}
