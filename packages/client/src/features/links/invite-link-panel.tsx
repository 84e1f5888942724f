import type { EventView } from '@turnout/domain/events/event.ts';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { setCachedResponse } from '../../core/query/cache.ts';
import { useApiQuery } from '../../core/query/hooks.ts';
import { requireConnection } from '../../core/require-connection.ts';
import { useSession } from '../../core/session/context.ts';
import { Button } from '../../ui/controls/button.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { QueryView } from '../../ui/query/query-view.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { LinkPanel } from './link-panel.tsx';

/** For the host of an invite-only event. Neither change is queued: each needs the server's answer. */
export function InviteLinkPanel({ event }: { event: EventView }): ReactElement {
  const { api, queryClient } = useSession();
  const input = { params: { id: event.id } };
  const query = useApiQuery('getInviteLink', input);
  const explanation = `Anyone who opens the invite link is invited${event.seriesId ? ' to every date' : ''}, until you turn it off.`;

  const createAction = useAction(async () => {
    const link = await requireConnection('create a link', api.createInviteLink(input));
    await setCachedResponse(queryClient, 'getInviteLink', input, link);
  });
  const revokeAction = useConfirmedAction(
    {
      title: 'Turn off this link?',
      message: 'It stops working for good. People who have already opened it stay invited.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    },
    async () => {
      const link = await requireConnection('turn off the link', api.revokeInviteLink(input));
      await setCachedResponse(queryClient, 'getInviteLink', input, link);
    },
  );

  return (
    <QueryView query={query} skeleton={<RowsSkeleton count={2} />}>
      {({ token }) =>
        token ? (
          <>
            <LinkPanel
              link={{ kind: 'invite', id: token }}
              title={event.title}
              explanation={explanation}
            />
            <Button {...revokeAction} label="Turn off link" variant="danger" />
          </>
        ) : (
          <>
            <Text color="muted">This event is invite-only. {explanation}</Text>
            <Button {...createAction} label="Create invite link" icon={Link} />
          </>
        )
      }
    </QueryView>
  );
}
