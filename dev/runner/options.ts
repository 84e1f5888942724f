import { parseArgs } from 'node:util';
import { z } from 'zod';
import { StartupError } from './startup-error.ts';

const USAGE = 'Options: --empty, --reset, --port N, --phone, --phone-host ADDRESS, --phone-port N.';

const portSchema = z.coerce.number('must be a port from 1 to 65535').int().min(1).max(65_535);

const flagsSchema = z.object({
  empty: z.boolean().default(false),
  reset: z.boolean().default(false),
  port: portSchema.default(3000),
  phone: z.boolean().default(false),
  'phone-host': z.ipv4('must be an IPv4 address').optional(),
  'phone-port': portSchema.default(8081),
});

export interface DevOptions {
  isEmpty: boolean;
  /** True only with `isEmpty`, so the database that `DATABASE_URL` names is never dropped. */
  shouldReset: boolean;
  port: number;
  /** Null without `--phone`. */
  phone: { host: string | undefined; port: number } | null;
}

export function parseOptions(args: string[]): DevOptions {
  const { data: flags, error } = flagsSchema.safeParse(parseFlags(args));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `--${path.join()} ${message}.`);
    throw new StartupError(problems.join(' '));
  }
  if (flags.reset && !flags.empty) throw new StartupError('--reset works only with --empty.');
  return {
    isEmpty: flags.empty,
    shouldReset: flags.reset,
    port: flags.port,
    phone: flags.phone ? { host: flags['phone-host'], port: flags['phone-port'] } : null,
  };
}

function parseFlags(args: string[]): object {
  try {
    return parseArgs({
      args,
      options: {
        empty: { type: 'boolean' },
        reset: { type: 'boolean' },
        port: { type: 'string' },
        phone: { type: 'boolean' },
        'phone-host': { type: 'string' },
        'phone-port': { type: 'string' },
      },
    }).values;
  } catch (error) {
    throw error instanceof TypeError ? new StartupError(`${error.message}. ${USAGE}`) : error;
  }
}
