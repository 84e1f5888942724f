import { useNavigation } from '@react-navigation/native';
import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/stack.tsx';
import { MembershipButton, MembershipStatus } from './membership-button.tsx';

export function CommunityFooter({ community }: { community: CommunityView }): ReactElement {
  const navigation = useNavigation();
  const { id: communityId, role, threadId } = community;
  return (
    <>
      <MembershipStatus communityId={communityId} />
      <Row>
        <MembershipButton community={community} flex />
        {role === 'host' && (
          <Button
            flex
            label="Edit"
            variant="tinted"
            onPress={() => navigation.navigate('EditCommunity', { communityId })}
          />
        )}
        {role !== null && (
          <Button
            flex
            label="Open chat"
            onPress={() => navigation.navigate('Thread', { threadId })}
          />
        )}
      </Row>
    </>
  );
}
