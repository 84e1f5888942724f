import type { ReactElement } from 'react';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { PendingLine, RefusedLine } from '../../ui/change-status.tsx';

/** The one way to draw an unsent change: a clock, or the refusal with Retry and Discard. */
export function EntryStatus({
  entry,
  pendingLabel,
}: {
  entry: OutboxEntry;
  pendingLabel?: string;
}): ReactElement {
  const outbox = useOutbox();
  if (entry.refusal === null) return <PendingLine label={pendingLabel} />;
  return (
    <RefusedLine
      reason={entry.refusal}
      onRetry={() => void outbox.retryEntry(entry)}
      onDiscard={() => void outbox.discardEntry(entry)}
    />
  );
}
