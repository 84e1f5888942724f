import type { EventView } from '@turnout/domain/events/event.ts';
import type { Registrant } from '@turnout/domain/hosting/register.ts';
import type { ReactElement } from 'react';
import { isEntryOf, isRefusedEntry, type OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { useIsOnline } from '../../core/session/context.ts';
import { CheckboxRow } from '../../ui/controls/checkbox-row.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { EntryStatus } from '../sync/entry-status.tsx';
import { UserAvatar } from '../users/user-avatar.tsx';
import { setCheckInCommand } from './commands.ts';
import { formatRegisterStatus } from './register.ts';
import { RegistrantMenu } from './registrant-menu.tsx';
import { useRegistrantEntries } from './use-register.ts';

interface RegistrantRowProps {
  event: EventView;
  registrant: Registrant;
}

export function RegistrantRow({ event, registrant }: RegistrantRowProps): ReactElement {
  const outbox = useOutbox();
  const { id: userId, displayName, status, checkedIn } = registrant;
  const payload = { eventId: event.id, userId, displayName };
  const isOnline = useIsOnline();
  // Online, a line that came and went would move the rows under the host's thumb.
  const entries = useRegistrantEntries(payload).filter(
    (entry) => isRefusedEntry(entry) || !isOnline,
  );
  const checkInAction = useAction(() =>
    outbox.enqueue(setCheckInCommand, { ...payload, checkedIn: !checkedIn }),
  );
  const avatar = <UserAvatar user={registrant} />;

  return (
    <Stack>
      <Row gap="xs">
        <Stack flex>
          {status === 'going' && event.status !== 'cancelled' ? (
            <CheckboxRow
              label={displayName}
              hint={getAttendanceNote(registrant)}
              leading={avatar}
              value={checkedIn}
              onChange={checkInAction.onPress}
            />
          ) : (
            <ListRow
              title={displayName}
              subtitle={formatRegisterStatus(registrant)}
              leading={avatar}
            />
          )}
        </Stack>
        <RegistrantMenu event={event} registrant={registrant} payload={payload} />
      </Row>
      {entries.map((entry) => (
        <Stack key={entry.id} style={{ paddingBottom: space.md }}>
          <EntryStatus entry={entry} waitingLabel={getWaitingLabel(entry)} />
        </Stack>
      ))}
    </Stack>
  );
}

function getAttendanceNote({
  checkedIn,
  isCheckInProposed,
  isNoShow,
  isWalkIn,
}: Registrant): string | undefined {
  // An unsent check-in will clear the no-show.
  if (isNoShow && !checkedIn) return 'No-show';
  if (isCheckInProposed) return 'Linked a recording';
  return isWalkIn ? 'Walk-in' : undefined;
}

/** The checkbox shows what an unsent check-in does. Other changes need naming. */
function getWaitingLabel(entry: OutboxEntry): string | undefined {
  const description = entry.command.describe(entry.payload);
  return isEntryOf(entry, setCheckInCommand) ? undefined : `Waiting to send: ${description}`;
}
