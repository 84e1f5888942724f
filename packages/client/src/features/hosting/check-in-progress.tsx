import type { ReactElement } from 'react';
import { Stack } from '../../ui/layout/stack.tsx';
import { ProgressBar } from '../../ui/status/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import type { Register } from './use-register.ts';

export function CheckInProgress({
  registrants,
  guests,
}: Pick<Register, 'registrants' | 'guests'>): ReactElement {
  const attendees = registrants.filter((registrant) => registrant.status === 'going');
  const checkedInCount = attendees.filter((attendee) => attendee.checkedIn).length + guests.length;
  const expectedCount = attendees.length + guests.length;
  return (
    <Stack flex gap="xs">
      <Text role="status" variant="detailStrong">
        {checkedInCount} of {expectedCount} checked in
      </Text>
      <ProgressBar label="Checked in" value={checkedInCount} max={expectedCount} />
    </Stack>
  );
}
