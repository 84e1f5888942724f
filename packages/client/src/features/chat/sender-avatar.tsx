import type { UserSummary } from '@turnout/domain/users/user.ts';
import type { ReactElement } from 'react';
import { Avatar, type AvatarProps } from '../../ui/graphics/avatar.tsx';
import { UserAvatar } from '../users/user-avatar.tsx';

interface SenderAvatarProps extends Pick<AvatarProps, 'size'> {
  /** Null once the account is deleted. */
  user: UserSummary | null;
}

export function SenderAvatar({ user, size }: SenderAvatarProps): ReactElement {
  return user ? <UserAvatar user={user} size={size} /> : <Avatar name="?" size={size} />;
}
