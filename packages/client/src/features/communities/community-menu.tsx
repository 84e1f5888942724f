import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { ReactElement } from 'react';
import { MenuButton } from '../../ui/overlay/action-menu.tsx';
import { useSafetyActions } from '../safety/use-safety-actions.ts';

export function CommunityMenu({ community }: { community: CommunityView }): ReactElement | null {
  const owner = community.members.find((member) => member.id === community.ownerId) ?? null;
  const actions = useSafetyActions({ kind: 'community', id: community.id, author: owner });
  return actions.length > 0 ? <MenuButton label="Community options" actions={actions} /> : null;
}
