import { getStartTime } from '@turnout/domain/events/event-time.ts';
import {
  REGISTER_STATUSES,
  type RegisterStatus,
  type Registrant,
} from '@turnout/domain/hosting/register.ts';
import { formatLocalDate } from '@turnout/domain/time/local-time.ts';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { MessageAllButton, UnsentHostMessage } from '../../features/hosting/message-all.tsx';
import { ProposedCheckIns } from '../../features/hosting/proposed-check-ins.tsx';
import { REGISTER_STATUS_LABELS, searchRegistrants } from '../../features/hosting/register.ts';
import { RegistrantRow } from '../../features/hosting/registrant-row.tsx';
import { useRegister } from '../../features/hosting/use-register.ts';
import { ChoiceChips } from '../../ui/chip-row.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import type { Option } from '../../ui/option.ts';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { RowsSkeleton } from '../../ui/skeleton.tsx';
import { Row, Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';

const EMPTY_MESSAGES: Record<RegisterStatus, string> = {
  going: 'No one has joined yet',
  waitlist: 'No one is waiting',
  invited: 'There are no open invitations',
  removed: 'No one is removed',
};

export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactElement {
  const { query, event, registrants } = useRegister(route.params.eventId);
  const [status, setStatus] = useState<RegisterStatus>('going');
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  // A search covers every status: the person at the door may be on the waitlist.
  const shownRegistrants = isSearching
    ? searchRegistrants(registrants, searchText)
    : filterByStatus(registrants, status);

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title="Attendance"
          subtitle={event && `${formatLocalDate(getStartTime(event))} · ${event.title}`}
        >
          <SearchField label="Search by name" value={searchText} onChange={setSearchText} />
          {event && !isSearching && (
            <ChoiceChips
              label="Show"
              layout="scroll"
              options={listStatusOptions(registrants)}
              value={status}
              onChange={setStatus}
            />
          )}
        </ScreenHeader>
      }
      footer={
        event &&
        event.status !== 'draft' && (
          <>
            <UnsentHostMessage eventId={event.id} />
            <ProposedCheckIns event={event} registrants={registrants} />
            <Row gap="lg">
              <CheckInProgress attendees={filterByStatus(registrants, 'going')} />
              <MessageAllButton event={event} />
            </Row>
          </>
        )
      }
    >
      <QueryList
        key={isSearching ? 'search' : status}
        query={query}
        variant="rows"
        getKey={(registrant) => registrant.id}
        transformItems={() => shownRegistrants}
        renderItem={(registrant) => (
          <>{event && <RegistrantRow event={event} registrant={registrant} />}</>
        )}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon={Users}
            message={isSearching ? 'No one on the register has that name' : EMPTY_MESSAGES[status]}
          />
        }
      />
    </Screen>
  );
}

function CheckInProgress({ attendees }: { attendees: Registrant[] }): ReactElement {
  const checkedInCount = attendees.filter((attendee) => attendee.checkedIn).length;
  return (
    <Stack flex gap="xs">
      <Text role="status" variant="detailStrong">
        {checkedInCount} of {attendees.length} checked in
      </Text>
      <ProgressBar label="Checked in" value={checkedInCount} max={attendees.length} />
    </Stack>
  );
}

function filterByStatus(registrants: Registrant[], status: RegisterStatus): Registrant[] {
  return registrants.filter((registrant) => registrant.status === status);
}

function listStatusOptions(registrants: Registrant[]): Option<RegisterStatus>[] {
  return REGISTER_STATUSES.map((status) => ({
    value: status,
    label: `${REGISTER_STATUS_LABELS[status]} ${filterByStatus(registrants, status).length}`,
  }));
}
