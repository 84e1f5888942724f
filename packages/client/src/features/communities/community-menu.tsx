import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { ReactElement } from 'react';
import { MenuButton, type MenuAction } from '../../ui/overlay/action-menu.tsx';
import { useSafetyActions } from '../safety/use-safety-actions.ts';

interface CommunityMenuProps {
  community: CommunityView;
  /** Listed for a host only. */
  hostActions: MenuAction[];
}

export function CommunityMenu({ community, hostActions }: CommunityMenuProps): ReactElement | null {
  const owner = community.members.find((member) => member.id === community.ownerId) ?? null;
  const actions = [
    ...(community.role === 'host' ? hostActions : []),
    ...useSafetyActions({ kind: 'community', id: community.id, author: owner }),
  ];
  return actions.length > 0 ? <MenuButton label="Community options" actions={actions} /> : null;
}
