import { Avatar } from '@turnout/client/ui/graphics/avatar.tsx';
import { IconTile } from '@turnout/client/ui/graphics/icon-tile.tsx';
import { Icon } from '@turnout/client/ui/graphics/icon.tsx';
import { ListRow } from '@turnout/client/ui/layout/list-row.tsx';
import { Stack } from '@turnout/client/ui/layout/stack.tsx';
import { Sheet } from '@turnout/client/ui/overlay/sheet.tsx';
import { Text } from '@turnout/client/ui/text.tsx';
import type { Me } from '@turnout/domain/users/user.ts';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import type { SampleAccount } from '../control-contract.ts';

interface AccountPickerProps {
  deviceName: string;
  user: Me | null;
  accounts: SampleAccount[];
  /** `account` is null for "Signed out". */
  onChoose: (account: SampleAccount | null) => void;
}

export function AccountPicker({
  deviceName,
  user,
  accounts,
  onChoose,
}: AccountPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chooseAccount = (account: SampleAccount | null): void => {
    setIsOpen(false);
    onChoose(account);
  };
  const anonymousIcon = <IconTile icon={UserRound} tone="neutral" />;
  const title = user ? user.displayName || 'New account' : 'Signed out';

  return (
    <>
      <ListRow
        title={title}
        subtitle={user?.email ?? user?.phone ?? deviceName}
        numberOfLines={1}
        leading={user?.displayName ? <Avatar name={user.displayName} /> : anonymousIcon}
        trailing={<Icon icon={ChevronsUpDown} color="muted" size="small" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={deviceName} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text variant="detail" color="muted">
          Each choice clears this phone’s cache and unsent changes.
        </Text>
        <Stack>
          <ListRow
            title="Signed out"
            subtitle="A fresh install"
            leading={anonymousIcon}
            onPress={() => chooseAccount(null)}
          />
          {accounts.map((account) => (
            <ListRow
              key={account.email}
              title={account.displayName}
              subtitle={account.summary}
              leading={<Avatar name={account.displayName} />}
              onPress={() => chooseAccount(account)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
