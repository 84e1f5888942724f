import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  JWT_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  PHOTO_DIR: z.string().min(1, 'is required'),
  OPERATOR_EMAIL: z.string().includes('@', 'must hold an e-mail address'),
  TRUST_PROXY: z.string().optional(),
  MAP_STYLE_URL: z.url().optional(),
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
  /** Receives an e-mail for each report. */
  operatorEmail: string;
  photoDirectory: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` is trusted. */
  trustProxy: string | undefined;
  mapStyleUrl: string | undefined;
}

type Environment = Record<string, string | undefined>;

/** Throws an error that names every missing or invalid variable of `schema`. */
function parseEnvironment<Data>(schema: z.ZodType<Data>, environment: Environment): Data {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid settings:\n${lines.join('\n')}`);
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
  };
}
