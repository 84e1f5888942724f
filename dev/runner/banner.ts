import { styleText } from 'node:util';
import { formatClockOffset } from '../app/src/clock-offset.ts';
import { PAGE_PATHS, type DevState } from '../app/src/control-contract.ts';

const PRINTED_ACCOUNT_COUNT = 3;

export function formatBanner(
  { databaseName, clockOffsetMs, sampleAccounts }: DevState,
  { publicUrl, phoneUrl }: { publicUrl: string; phoneUrl: string | undefined },
): string {
  const lines = [
    '',
    styleText('bold', 'Turnout is running. Ctrl-C stops it.'),
    '',
    `  App       ${publicUrl}`,
    `  Desk      ${publicUrl}${PAGE_PATHS.desk}  (two people side by side, the clock, offline)`,
    `  Mailbox   ${publicUrl}${PAGE_PATHS.mailbox}`,
  ];
  if (phoneUrl) lines.push(`  Phone     ${phoneUrl}  (open it in the development build)`);
  lines.push(`  Database  ${databaseName}`, `  Clock     ${formatClockOffset(clockOffsetMs)}`, '');

  if (sampleAccounts.length > 0) {
    const accountLines = sampleAccounts
      .slice(0, PRINTED_ACCOUNT_COUNT)
      .map(({ email, password, summary }) => `  ${email.padEnd(19)}${password}  ${summary}`);
    lines.push(styleText('bold', 'Sample sign-ins (e-mail, password)'), ...accountLines, '');
  } else {
    lines.push('No sample data. What you add is kept; "--empty --reset" deletes it.', '');
  }
  lines.push(
    'Any address or phone number can sign up. One-time codes are printed here.',
    'The first page load waits while the app is bundled.',
    '',
  );
  return lines.join('\n');
}
