import { pickBy } from 'es-toolkit';
import type { Level } from 'pino';
import { z } from 'zod';

const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isProxyList(text: string): boolean {
  return text.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success);
}

const fingerprintListSchema = z
  .string()
  .toUpperCase()
  .transform((text) => text.split(',').map((fingerprint) => fingerprint.trim()))
  .refine(
    (fingerprints) => fingerprints.every((text) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(text)),
    'must list SHA-256 fingerprints, each as 32 bytes in the form AB:CD:…',
  );

/** Leaves the message for a missing value to `parseEnvironment`. */
function describeUrl(example: string): z.core.$ZodErrorMap {
  return ({ input }) => (input === undefined ? undefined : `must be a URL such as ${example}`);
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true, error: describeUrl('https://turnout.example') })
    .regex(/^\w+:\/\/[^/?#]+\/?$/, 'must have no path'),
  JWT_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: describeUrl('smtp://user:password@host:587') }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  PHOTO_DIR: z.string(),
  OPERATOR_EMAIL: z.string().includes('@', 'must hold an e-mail address'),
  TRUST_PROXY: z.string().refine(isProxyList, 'must list IP addresses or CIDR ranges').optional(),
  MAP_STYLE_URL: z.url().optional(),
  PAGE_DIR: z.string().optional(),
  APP_ID: z.string().default('app.turnout'),
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[\dA-Z]{10}$/, 'must have 10 letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error']))
    .default('info'),
});

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** The origin at which users reach the server, with no trailing slash. */
  publicUrl: string;
  jwtSecret: string;
  smtpUrl: string;
  mailFrom: string;
  /** Receives an e-mail for each report, and is the published contact address. */
  operatorEmail: string;
  photoDirectory: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` is trusted. */
  trustProxy: string | undefined;
  mapStyleUrl: string | undefined;
  /** Holds Markdown pages that replace, or add to, the bundled ones. */
  pageDirectory: string | undefined;
  /** The phone app's bundle identifier and package name. */
  appId: string;
  /** Without one, links do not open the iOS app. */
  appleTeamId: string | undefined;
  /** Without them, links do not open the Android app. */
  androidCertificateFingerprints: string[] | undefined;
  metricsHost: string;
  /** Without one, no metrics are collected. */
  metricsPort: number | undefined;
  logLevel: Level;
}

export class SettingsError extends Error {
  /** Each fault has the form `VARIABLE: cause`. */
  constructor(faults: string[]) {
    super(['Invalid settings:', ...faults].join('\n  '));
  }
}

type Environment = Record<string, string | undefined>;

/** Throws an error that names every missing or invalid variable of `schema`. */
function parseEnvironment<Data>(schema: z.ZodType<Data>, environment: Environment): Data {
  const result = schema.safeParse(
    pickBy(environment, (value) => value !== ''),
    {
      error: (issue) => (issue.input === undefined ? 'is required' : undefined),
    },
  );
  if (result.success) return result.data;
  throw new SettingsError(
    result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`),
  );
}

/** For commands that need no other setting. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function parseSettings(environment: Environment): Settings {
  const data = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    jwtSecret: data.JWT_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    operatorEmail: data.OPERATOR_EMAIL,
    photoDirectory: data.PHOTO_DIR,
    trustProxy: data.TRUST_PROXY,
    mapStyleUrl: data.MAP_STYLE_URL,
    pageDirectory: data.PAGE_DIR,
    appId: data.APP_ID,
    appleTeamId: data.APPLE_TEAM_ID,
    androidCertificateFingerprints: data.ANDROID_CERT_FINGERPRINTS,
    metricsHost: data.METRICS_HOST,
    metricsPort: data.METRICS_PORT,
    logLevel: data.LOG_LEVEL,
  };
}
