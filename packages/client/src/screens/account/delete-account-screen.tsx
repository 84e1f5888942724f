import CalendarX from 'lucide-react-native/icons/calendar-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { DeleteAccountForm } from '../../features/auth/delete-account-form.tsx';
import { OwnershipSteps } from '../../features/auth/ownership-steps.tsx';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Text } from '../../ui/text.tsx';

const CONSEQUENCES = [
  {
    icon: Trash,
    title: 'Your data is erased',
    subtitle: 'Profile, activities, weight, moments, photos and connections',
  },
  {
    icon: MessageCircle,
    title: 'Your messages stay',
    subtitle: 'They show as from “Deleted user”',
  },
  {
    icon: Users,
    title: 'Communities you own pass on',
    subtitle: 'To another host, or they close if there is none',
  },
  {
    icon: CalendarX,
    title: 'Your spots are freed',
    subtitle: 'Events left with no host are cancelled',
  },
];

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Delete account" />}>
      <RowGroup>
        {CONSEQUENCES.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
      <OwnershipSteps
        purpose="delete-account"
        intro={
          <Text color="muted">First we&apos;ll send a code, to check that it&apos;s you.</Text>
        }
        renderForm={(proofKind) => <DeleteAccountForm proofKind={proofKind} />}
      />
    </Screen>
  );
}
