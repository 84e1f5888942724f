import { Argument, type Command } from '@commander-js/extra-typings';
import { reportFieldsSchema } from '@turnout/domain/safety/report.ts';
import { removeContent } from '../../features/moderation/removal.ts';
import { logAdminAction } from '../action-log.ts';
import { parseId } from '../arguments.ts';
import { runWithServices } from '../server-context.ts';

const SUBJECT_KINDS = reportFieldsSchema.shape.subjectKind.options;

const REMOVE_HELP = `
This cannot be undone. It also resolves the open reports of the same content.

  post       is deleted
  comment    is deleted
  message    loses its text and photo, on every device
  event      loses its text and is cancelled with notice, with its whole series
  community  is closed, with its chat and members-only posts
  person     loses their name, photo and goals, and keeps their account`;

export function addContentCommands(program: Command): void {
  program
    .command('content')
    .description('remove what breaks the terms')
    .command('remove')
    .description('remove a post, comment, message, event, community or profile')
    .addArgument(new Argument('<kind>', 'what the id names').choices(SUBJECT_KINDS))
    .argument('<id>', 'the subject\'s id, which "reports list" shows', parseId)
    .option('--note <text>', 'the reason, for the log')
    .addHelpText('after', REMOVE_HELP)
    .action(async (kind, id, { note }) => {
      await runWithServices(async (ctx) => {
        await removeContent(ctx, kind, id);
        await ctx.db
          .updateTable('reports')
          .set({ resolvedAt: ctx.now })
          .where((eb) => eb.and({ subjectKind: kind, subjectId: id, resolvedAt: null }))
          .execute();
        await logAdminAction(ctx, { command: `content remove ${kind}`, subject: id, detail: note });
      });
      console.log(`Removed: ${kind} ${id}`);
    });
}
