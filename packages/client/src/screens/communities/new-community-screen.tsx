import type { CommunityFields } from '@turnout/domain/communities/community.ts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { useSession } from '../../core/session/context.ts';
import { createCommunityCommand } from '../../features/communities/commands.ts';
import { CommunityEditor } from '../../features/communities/community-editor.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';

export function NewCommunityScreen({ navigation }: ScreenProps<'NewCommunity'>): ReactElement {
  const { createId, outbox } = useSession();
  const [communityId] = useState(createId);

  async function createCommunity(fields: CommunityFields): Promise<void> {
    await outbox.submit(createCommunityCommand, { communityId, fields });
    navigation.replace('CommunityDetail', { communityId });
  }

  return (
    <CommunityEditor
      header={<ScreenHeader title="New community" />}
      submitLabel="Create community"
      onSubmit={createCommunity}
    />
  );
}
