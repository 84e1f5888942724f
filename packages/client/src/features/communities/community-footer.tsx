import { useNavigation } from '@react-navigation/native';
import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button.tsx';
import { Row } from '../../ui/layout/stack.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { MembershipButton, MembershipStatus } from './membership-button.tsx';

const STANDING_MESSAGES = {
  requested: "You've asked to join. We'll tell you when a host lets you in.",
  banned: "You can't join this community or its events.",
};

export function CommunityFooter({ community }: { community: CommunityView }): ReactElement {
  const navigation = useNavigation();
  const { id: communityId, role, threadId } = community;
  return (
    <>
      {community.standing && <Banner message={STANDING_MESSAGES[community.standing]} />}
      <MembershipStatus communityId={communityId} />
      <Row wrap>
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
