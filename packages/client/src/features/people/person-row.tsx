import { useNavigation } from '@react-navigation/native';
import type { Person } from '@turnout/domain/people/person.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button.tsx';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { EntryStatus } from '../sync/entry-status.tsx';
import { UserAvatar } from '../users/user-avatar.tsx';
import { useConnection } from './use-connection.ts';

export function PersonRow({ person, reason }: { person: Person; reason?: string }): ReactElement {
  const navigation = useNavigation();
  const { unsentEntry } = useConnection(person);
  return (
    <Stack style={unsentEntry && { paddingBottom: space.md }}>
      <ListRow
        leading={<UserAvatar user={person} size="medium" />}
        title={person.displayName}
        subtitle={[reason, person.areaName].filter(Boolean).join('\n')}
        actions={<RowActions person={person} />}
        onPress={() => navigation.navigate('Person', { userId: person.id })}
      />
      {unsentEntry && <EntryStatus entry={unsentEntry} />}
    </Stack>
  );
}

function RowActions({ person }: { person: Person }): ReactElement {
  const navigation = useNavigation();
  const { connect, disconnect } = useConnection(person);
  const name = person.displayName;

  switch (person.connectionStatus) {
    case 'none':
      return (
        <Button
          {...connect}
          label="Connect"
          accessibleName={`Connect with ${name}`}
          variant="tinted"
          size="compact"
        />
      );
    case 'requested':
      return (
        <Button
          {...disconnect}
          label="Requested"
          accessibleName={`Requested: withdraw the request to ${name}`}
          variant="neutral"
          size="compact"
        />
      );
    case 'received':
      return (
        <Row gap="none">
          <IconButton {...disconnect} icon={X} label={`Decline ${name}`} variant="muted" />
          <Button {...connect} label="Accept" accessibleName={`Accept ${name}`} size="compact" />
        </Row>
      );
    case 'connected':
      return (
        <IconButton
          icon={MessageCircle}
          label={`Message ${name}`}
          variant="tinted"
          onPress={() =>
            navigation.navigate('DirectChat', {
              userId: person.id,
              displayName: person.displayName,
            })
          }
        />
      );
  }
}
