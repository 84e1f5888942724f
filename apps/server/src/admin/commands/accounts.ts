import type { Command } from '@commander-js/extra-typings';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { parseAddress } from '../../features/auth/address.ts';
import { restoreAccount, suspendAccount } from '../../features/moderation/suspension.ts';
import { logAdminAction } from '../action-log.ts';
import type { DatabaseContext } from '../context.ts';
import { runWithServices } from '../server-context.ts';

const ACTIONS = [
  {
    name: 'suspend',
    description: 'sign an account out everywhere and refuse its sign-ins',
    outcome: 'Suspended',
    apply: suspendAccount,
  },
  { name: 'restore', description: 'lift a suspension', outcome: 'Restored', apply: restoreAccount },
];

export function addAccountCommands(program: Command): void {
  const accounts = program.command('accounts').description('suspend and restore accounts');
  for (const { name, description, outcome, apply } of ACTIONS) {
    accounts
      .command(name)
      .description(description)
      .argument('<account>', 'its id, e-mail address or phone number')
      .option('--note <text>', 'the reason, for the log')
      .action(async (account, { note }) => {
        await runWithServices(async (ctx) => {
          const userId = await findUserId(ctx, account);
          await apply(ctx, userId);
          await logAdminAction(ctx, { command: `accounts ${name}`, subject: userId, detail: note });
        });
        console.log(`${outcome}: ${account}`);
      });
  }
}

async function findUserId(ctx: DatabaseContext, account: string): Promise<string> {
  const { kind, value } = parseAccount(account.trim().toLowerCase());
  const user = await ctx.db
    .selectFrom('users')
    .select('id')
    .where(kind, '=', value)
    .executeTakeFirst();
  if (!user) throw new Error(`No account has the ${kind} ${value}`);
  return user.id;
}

function parseAccount(text: string): { kind: 'id' | 'email' | 'phone'; value: string } {
  if (idSchema.safeParse(text).success) return { kind: 'id', value: text };
  if (text.includes('@')) return { kind: 'email', value: text };
  if (/\p{Letter}/u.test(text))
    throw new Error(`"${text}" is not an id, e-mail address or phone number`);
  return parseAddress({ phone: text });
}
