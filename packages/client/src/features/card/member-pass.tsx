import { formatMemberSince } from '@turnout/domain/card/format.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMe } from '../../core/session/me.ts';
import { Pass } from '../../ui/graphics/pass.tsx';
import { QrCode } from '../../ui/graphics/qr-code.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/status/skeleton.tsx';
import { sizes } from '../../ui/theme/tokens.ts';
import { UserAvatar } from '../users/user-avatar.tsx';
import { useMemberCard } from './queries.ts';

interface MemberPassProps {
  /** Set while another QR code is on screen, so that a camera cannot read the wrong one. */
  isCodeHidden: boolean;
}

export function MemberPass({ isCodeHidden }: MemberPassProps): ReactElement {
  const me = useMe();
  return (
    <QueryView
      query={useMemberCard()}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={sizes.pass} />
        </Skeleton>
      }
    >
      {(card) => (
        <Pass
          kind="Member"
          holderName={me.displayName}
          detail={formatMemberSince(card.memberSince)}
          avatar={<UserAvatar user={me} />}
        >
          <View style={{ opacity: isCodeHidden ? 0 : 1 }}>
            <QrCode value={card.url} label="Your member QR code" />
          </View>
        </Pass>
      )}
    </QueryView>
  );
}
