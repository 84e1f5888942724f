import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { setCachedResponse } from '../../core/query/cache.ts';
import { requireConnection } from '../../core/require-connection.ts';
import { useSession } from '../../core/session/context.ts';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { MenuButton } from '../../ui/overlay/action-menu.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';

export function CardMenu(): ReactElement {
  const { api, queryClient } = useSession();
  const showToast = useToast();

  const { onPress } = useConfirmedAction(
    {
      title: 'Replace your QR code?',
      message:
        'Do this if someone else has a copy. The old one stops working, and your offers stay as they are.',
      confirmLabel: 'Replace',
      isDestructive: true,
    },
    async () => {
      const card = await requireConnection('replace your QR code', api.replaceMemberCard());
      await setCachedResponse(queryClient, 'getMemberCard', {}, card);
      showToast('Your card has a new QR code');
    },
  );

  return (
    <MenuButton
      label="Card options"
      actions={[{ label: 'Replace QR code', icon: RefreshCw, onPress }]}
    />
  );
}
