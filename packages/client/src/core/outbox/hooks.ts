import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../session/context.ts';
import type { Command } from './command.ts';
import { isEntryOf, isWaitingEntry, type OutboxEntry } from './entry.ts';
import type { Outbox } from './outbox.ts';

export function useOutbox(): Outbox {
  return useSession().outbox;
}

/** The waiting and refused entries of `command`, oldest first, to draw over cached data. */
export function useOutboxEntries<Payload>(
  command: Command<Payload>,
  isMatch: (payload: Payload) => boolean = () => true,
): OutboxEntry<Payload>[] {
  return useStore(
    useOutbox().store,
    useShallow(({ entries }) =>
      entries
        .filter((entry) => isEntryOf(entry, command))
        .filter((entry) => isMatch(entry.payload)),
    ),
  );
}

/** The payloads of the entries of `command` that the server has not refused, oldest first. */
export function useWaitingPayloads<Payload>(
  command: Command<Payload>,
  isMatch?: (payload: Payload) => boolean,
): Payload[] {
  const entries = useOutboxEntries(command, isMatch);
  return useMemo(() => entries.filter(isWaitingEntry).map((entry) => entry.payload), [entries]);
}
