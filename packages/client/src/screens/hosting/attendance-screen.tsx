import { getStartTime } from '@turnout/domain/events/event-time.ts';
import { canTakeAttendance } from '@turnout/domain/events/lifecycle.ts';
import {
  REGISTER_STATUS_LABELS,
  REGISTER_STATUSES,
  type Guest,
  type RegisterStatus,
  type Registrant,
} from '@turnout/domain/hosting/register.ts';
import { formatLocalDate } from '@turnout/domain/time/local-time.ts';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { CheckInProgress } from '../../features/hosting/check-in-progress.tsx';
import { GuestRow } from '../../features/hosting/door/guest-row.tsx';
import { GuestSheet } from '../../features/hosting/door/guest-sheet.tsx';
import { UnsentDoorChanges } from '../../features/hosting/door/unsent-door-changes.tsx';
import { MessageAllButton, UnsentHostMessage } from '../../features/hosting/message-all.tsx';
import { ProposedCheckIns } from '../../features/hosting/proposed-check-ins.tsx';
import { RegisterMenu } from '../../features/hosting/register-menu.tsx';
import { isNameMatch } from '../../features/hosting/register.ts';
import { RegistrantRow } from '../../features/hosting/registrant-row.tsx';
import { useRegister } from '../../features/hosting/use-register.ts';
import { Button } from '../../ui/controls/button.tsx';
import { ChoiceChips } from '../../ui/controls/chip-row.tsx';
import type { Option } from '../../ui/controls/option.ts';
import { SearchField } from '../../ui/fields/search-field.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Row } from '../../ui/layout/stack.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';

const EMPTY_MESSAGES: Record<RegisterStatus, string> = {
  going: 'No one has a spot yet',
  entered: 'No one is in the draw',
  waitlist: 'No one is waiting',
  invited: 'There are no open invitations',
  removed: 'No one is removed',
};

export function AttendanceScreen({ route, navigation }: ScreenProps<'Attendance'>): ReactElement {
  const { eventId } = route.params;
  const { query, event, registrants, guests } = useRegister(eventId);
  const [chosenStatus, setChosenStatus] = useState<RegisterStatus | null>(null);
  const isAwaitingDraw = event?.goingCount === 0 && event.enteredCount > 0;
  const status = chosenStatus ?? (isAwaitingDraw ? 'entered' : 'going');
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  // A search covers every status: the person at the door may be on the waitlist.
  const shownRegistrants = isSearching
    ? registrants.filter(({ displayName }) => isNameMatch(displayName, searchText))
    : filterByStatus(registrants, status);
  const shownGuests = guests.filter(({ name }) =>
    isSearching ? isNameMatch(name, searchText) : status === 'going',
  );
  const addGuestAction = { label: 'Add by name', onPress: () => setIsAddingGuest(true) };
  const emptyState = isSearching ? (
    <EmptyState
      icon={Users}
      message="No one on the register has that name"
      action={event && canTakeAttendance(event) ? addGuestAction : undefined}
    />
  ) : (
    <EmptyState icon={Users} message={EMPTY_MESSAGES[status]} />
  );

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title="Attendance"
          actions={
            event && (
              <RegisterMenu
                event={event}
                registrants={registrants}
                onAddGuest={addGuestAction.onPress}
              />
            )
          }
          subtitle={event && `${formatLocalDate(getStartTime(event))} · ${event.title}`}
        >
          <SearchField label="Search by name" value={searchText} onChange={setSearchText} />
          {event && !isSearching && (
            <ChoiceChips
              label="Show"
              layout="scroll"
              options={listStatusOptions(registrants, guests, status)}
              value={status}
              onChange={setChosenStatus}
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
            <Row>
              <CheckInProgress registrants={registrants} guests={guests} />
            </Row>
            <Row wrap>
              <MessageAllButton event={event} />
              {canTakeAttendance(event) && (
                <Button
                  label="Scan cards"
                  flex
                  onPress={() => navigation.navigate('Door', { eventId })}
                />
              )}
            </Row>
          </>
        )
      }
    >
      <QueryList<Registrant | Guest>
        key={isSearching ? 'search' : status}
        query={query}
        variant="rows"
        header={<UnsentDoorChanges eventId={eventId} />}
        getKey={(person) => person.id}
        transformItems={() => [...shownRegistrants, ...shownGuests]}
        renderItem={(person) =>
          'name' in person ? (
            <GuestRow eventId={eventId} guest={person} />
          ) : (
            <>{event && <RegistrantRow event={event} registrant={person} />}</>
          )
        }
        skeleton={<RowsSkeleton />}
        empty={emptyState}
      />
      <GuestSheet
        key={`guest:${searchText}`}
        eventId={eventId}
        initialName={searchText.trim()}
        isOpen={isAddingGuest}
        onClose={() => setIsAddingGuest(false)}
      />
    </Screen>
  );
}

function filterByStatus(registrants: Registrant[], status: RegisterStatus): Registrant[] {
  return registrants.filter((registrant) => registrant.status === status);
}

function listStatusOptions(
  registrants: Registrant[],
  guests: Guest[],
  selectedStatus: RegisterStatus,
): Option<RegisterStatus>[] {
  const countRows = (status: RegisterStatus): number =>
    filterByStatus(registrants, status).length + (status === 'going' ? guests.length : 0);
  const showsDraw = selectedStatus === 'entered' || countRows('entered') > 0;
  return REGISTER_STATUSES.filter((status) => status !== 'entered' || showsDraw).map((status) => ({
    value: status,
    label: `${REGISTER_STATUS_LABELS[status]} ${countRows(status)}`,
  }));
}
