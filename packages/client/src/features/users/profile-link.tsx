import { useNavigation } from '@react-navigation/native';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { UserAvatar } from './user-avatar.tsx';

/** A small avatar that opens the user's profile. Its target extends beyond the space that it takes. */
export function ProfileLink({ user }: { user: UserSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      style={{ margin: -space.sm, padding: space.sm }}
      onPress={() => navigation.navigate('Person', { userId: user.id })}
    >
      {/* The label is on an image, so the initials do not count as the button's visible text. */}
      <View role="img" aria-label={`View ${user.displayName}'s profile`}>
        <UserAvatar user={user} size="small" />
      </View>
    </Touchable>
  );
}
