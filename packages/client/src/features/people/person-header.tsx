import type { PersonProfile } from '@turnout/domain/people/person.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { IconText } from '../../ui/graphics/icon-text.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { UserAvatar } from '../users/user-avatar.tsx';

export function PersonHeader({
  person,
  isMe,
}: {
  person: PersonProfile;
  isMe: boolean;
}): ReactElement {
  return (
    <Row gap="lg">
      <UserAvatar user={person} size="large" />
      <Stack flex gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          {person.displayName}
        </Text>
        {person.areaName !== null && <IconText icon={MapPin}>{person.areaName}</IconText>}
        {!isMe && <IconText icon={Sparkles}>{person.reason}</IconText>}
        {person.connectionStatus === 'connected' && (
          <IconText icon={UserCheck} color="accent">
            Connected
          </IconText>
        )}
      </Stack>
    </Row>
  );
}
