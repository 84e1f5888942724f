import type { UserSummary } from '@turnout/domain/users/user.ts';
import type { ComponentProps, ReactElement } from 'react';
import { AvatarStack } from '../../ui/graphics/avatar-stack.tsx';
import { Avatar, type AvatarProps } from '../../ui/graphics/avatar.tsx';
import { PhotoImage } from '../photos/photo-image.tsx';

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

function toAvatarProps({ displayName, photoUrl }: UserSummary): AvatarProps {
  return {
    name: displayName,
    image: photoUrl ? <PhotoImage photoUrl={photoUrl} size="avatar" /> : null,
  };
}
