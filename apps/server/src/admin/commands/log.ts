import type { Command } from '@commander-js/extra-typings';
import { parsePositiveInteger } from '../arguments.ts';
import { runWithDatabase } from '../context.ts';
import { formatTable } from '../output.ts';

const DEFAULT_LIMIT = 50;

export function addLogCommand(program: Command): void {
  program
    .command('log')
    .description('list the changes that operators made, newest first')
    .option('--limit <count>', 'how many to list', parsePositiveInteger, DEFAULT_LIMIT)
    .action(({ limit }) => printActions(limit));
}

async function printActions(limit: number): Promise<void> {
  const actions = await runWithDatabase(({ db }) =>
    db.selectFrom('adminActions').selectAll().orderBy('id', 'desc').limit(limit).execute(),
  );
  const rows = actions.map((action) => ({
    Time: action.performedAt.toISOString(),
    Operator: action.operator,
    Command: action.command,
    Subject: action.subject,
    Detail: action.detail,
  }));
  console.log(formatTable(rows, 'No action has been logged.'));
}
