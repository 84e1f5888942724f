import type { ConnectionStatus, Person } from '@turnout/domain/people/person.ts';
import { isWaitingEntry, type OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutbox, useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useIsOnline } from '../../core/session/context.ts';
import type { ButtonProps } from '../../ui/controls/button.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import type { ConfirmOptions } from '../../ui/overlay/confirm-store.ts';
import { useConfirm } from '../../ui/overlay/confirm.tsx';
import { setConnectionCommand } from './commands.ts';

const DISCONNECT_QUESTIONS: Record<Exclude<ConnectionStatus, 'none'>, ConfirmOptions> = {
  requested: { title: 'Withdraw your request?', confirmLabel: 'Withdraw' },
  received: {
    title: 'Decline this request?',
    message: "They won't be told, and can't ask again.",
    confirmLabel: 'Decline',
  },
  connected: {
    title: 'Remove this connection?',
    message: "They won't be told. Your chat closes, and you stop seeing each other's plans.",
    confirmLabel: 'Remove',
  },
};

type ConnectionAction = Pick<ButtonProps, 'onPress' | 'isBusy' | 'isDisabled'>;

interface Connection {
  /** A change that is refused, or waiting while offline. */
  unsentEntry: OutboxEntry | undefined;
  /** Sends a request, or accepts the person's. */
  connect: ConnectionAction;
  /** Declines, withdraws or removes, after asking. */
  disconnect: ConnectionAction;
}

export function useConnection({ id: userId, displayName, connectionStatus }: Person): Connection {
  const outbox = useOutbox();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const entry = useOutboxEntries(setConnectionCommand, (payload) => payload.userId === userId).at(
    -1,
  );
  const waitingPayload = isWaitingEntry(entry) ? entry.payload : undefined;

  const connect = useAction(() =>
    outbox.enqueue(setConnectionCommand, { userId, displayName, shouldConnect: true }),
  );
  const disconnect = useAction(async () => {
    if (connectionStatus === 'none') return;
    if (!(await confirm({ ...DISCONNECT_QUESTIONS[connectionStatus], isDestructive: true })))
      return;
    await outbox.enqueue(setConnectionCommand, { userId, displayName, shouldConnect: false });
  });

  function toAction(onPress: () => void, shouldConnect: boolean): ConnectionAction {
    const isWaiting = waitingPayload?.shouldConnect === shouldConnect;
    return { onPress, isBusy: isWaiting && isOnline, isDisabled: isWaiting && !isOnline };
  }

  return {
    unsentEntry: waitingPayload && isOnline ? undefined : entry,
    connect: toAction(connect.onPress, true),
    disconnect: toAction(disconnect.onPress, false),
  };
}
