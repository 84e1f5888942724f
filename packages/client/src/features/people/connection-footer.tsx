import { useNavigation } from '@react-navigation/native';
import type { Person } from '@turnout/domain/people/person.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button.tsx';
import { Row } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { EntryStatus } from '../sync/entry-status.tsx';
import { useConnection } from './use-connection.ts';

export function ConnectionFooter({ person }: { person: Person }): ReactElement {
  const navigation = useNavigation();
  const { unsentEntry, connect, disconnect } = useConnection(person);
  const status = person.connectionStatus;
  return (
    <>
      {unsentEntry && <EntryStatus entry={unsentEntry} />}
      {status === 'none' && <Button {...connect} label="Connect" icon={UserPlus} />}
      {status === 'requested' && (
        <Button {...disconnect} label="Withdraw request" variant="neutral" />
      )}
      {status === 'received' && (
        <>
          <Text variant="detail" color="muted" align="center">
            {person.displayName} wants to connect
          </Text>
          <Row wrap>
            <Button {...disconnect} label="Decline" variant="neutral" flex />
            <Button {...connect} label="Accept" flex />
          </Row>
        </>
      )}
      {status === 'connected' && (
        <Button
          label="Message"
          icon={MessageCircle}
          onPress={() =>
            navigation.navigate('DirectChat', {
              userId: person.id,
              displayName: person.displayName,
            })
          }
        />
      )}
    </>
  );
}
