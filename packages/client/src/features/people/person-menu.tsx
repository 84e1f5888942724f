import type { Person } from '@turnout/domain/people/person.ts';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { MenuButton } from '../../ui/overlay/action-menu.tsx';
import { useSafetyActions } from '../safety/use-safety-actions.ts';
import { useConnection } from './use-connection.ts';

export function PersonMenu({ person }: { person: Person }): ReactElement {
  const { disconnect } = useConnection(person);
  const safetyActions = useSafetyActions({ kind: 'person', id: person.id, author: person });
  const removeAction = { label: 'Remove connection', icon: UserMinus, onPress: disconnect.onPress };
  const isConnected = person.connectionStatus === 'connected';
  return (
    <MenuButton
      label="Profile options"
      actions={isConnected ? [removeAction, ...safetyActions] : safetyActions}
    />
  );
}
