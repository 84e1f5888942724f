import type { UserSummary } from '@turnout/domain/users/user.ts';
import type { ComponentProps, ReactElement } from 'react';
import { AvatarStack } from '../../ui/avatar-stack.tsx';
import { Avatar, type AvatarProps } from '../../ui/avatar.tsx';

interface UserAvatarProps extends Pick<AvatarProps, 'size'> {
  user: UserSummary;
}

export function UserAvatar({ user, size }: UserAvatarProps): ReactElement {
  return <Avatar {...toAvatarProps(user)} size={size} />;
}

interface UserAvatarStackProps extends Omit<ComponentProps<typeof AvatarStack>, 'people'> {
  users: readonly UserSummary[];
}

export function UserAvatarStack({ users, ...props }: UserAvatarStackProps): ReactElement {
  return <AvatarStack {...props} people={users.map(toAvatarProps)} />;
}

function toAvatarProps(user: UserSummary): AvatarProps {
  return { name: user.displayName };
}
