import { formatStartDate, formatTimeRange } from '@turnout/domain/events/event-time.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { canChangeRegistration } from '@turnout/domain/events/lifecycle.ts';
import { getSignUpPhase } from '@turnout/domain/events/sign-up.ts';
import { isActiveStatus } from '@turnout/domain/events/spots.ts';
import { formatQuantity } from '@turnout/domain/units/count.ts';
import { xor } from 'es-toolkit/array/xor';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../../core/session/context.ts';
import { Button } from '../../../ui/controls/button.tsx';
import { CheckboxRow } from '../../../ui/controls/checkbox-row.tsx';
import { useAction } from '../../../ui/hooks/use-action.ts';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { Divider } from '../../../ui/layout/divider.tsx';
import { Stack } from '../../../ui/layout/stack.tsx';
import { Sheet } from '../../../ui/overlay/sheet.tsx';
import { requestNotificationPermissionOnce } from '../../notifications/permission.ts';
import { setRegistrationCommand } from '../commands.ts';
import { formatAvailability } from '../labels.ts';

/** Queues one Join for each chosen date, so a full or refused date affects no other. */
export function JoinDatesButton({ dates }: { dates: EventView[] }): ReactElement {
  const session = useSession();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const openDates = dates.filter(
    (date) =>
      canChangeRegistration(date, now) &&
      getSignUpPhase(date, now).name !== 'upcoming' &&
      !isActiveStatus(date.registration.status),
  );
  const chosenDates = openDates.filter((date) => chosenIds.includes(date.id));

  const joinAction = useAction(async () => {
    for (const date of chosenDates) {
      await session.outbox.enqueue(setRegistrationCommand, {
        eventId: date.id,
        title: `${date.title} on ${formatStartDate(date, now)}`,
        isJoined: true,
      });
    }
    setIsOpen(false);
    requestNotificationPermissionOnce(session).catch(console.warn);
  });

  const footer = (
    <Button
      {...joinAction}
      label={chosenDates.length > 0 ? `Join ${formatQuantity(chosenDates.length, 'date')}` : 'Join'}
      isDisabled={chosenDates.length === 0}
    />
  );
  return (
    <>
      {openDates.length > 1 && (
        <Button
          label="Choose several dates"
          icon={CalendarCheck}
          variant="tinted"
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet
        title="Join several dates"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onClosed={() => setChosenIds([])}
        footer={footer}
      >
        <Stack>
          <CheckboxRow
            label="All dates"
            value={chosenDates.length === openDates.length}
            onChange={(isChosen) => setChosenIds(isChosen ? openDates.map((date) => date.id) : [])}
          />
          <Divider />
          {openDates.map((date) => (
            <CheckboxRow
              key={date.id}
              label={formatStartDate(date, now)}
              hint={`${formatTimeRange(date, now)} · ${formatAvailability(date, getSignUpPhase(date, now), now)}`}
              value={chosenIds.includes(date.id)}
              onChange={() => setChosenIds(xor(chosenIds, [date.id]))}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
