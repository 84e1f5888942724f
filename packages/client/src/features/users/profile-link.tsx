import { useNavigation } from '@react-navigation/native';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import type { ReactElement } from 'react';
import { space } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { UserAvatar } from './user-avatar.tsx';

/** A small avatar that opens the user's profile. Its target extends beyond the space that it takes. */
export function ProfileLink({ user }: { user: UserSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      label={`View ${user.displayName}'s profile`}
      style={{ margin: -space.sm, padding: space.sm }}
      onPress={() => navigation.navigate('Person', { userId: user.id })}
    >
      <UserAvatar user={user} size="small" />
    </Touchable>
  );
}
