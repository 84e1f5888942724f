import type { ReactElement } from 'react';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { WaitingLine, RefusedLine } from '../../ui/status/change-status.tsx';

/** The one way to draw an unsent change: a clock, or the refusal with Retry and Discard. */
export function EntryStatus({
  entry,
  waitingLabel,
}: {
  entry: OutboxEntry;
  waitingLabel?: string;
}): ReactElement {
  const outbox = useOutbox();
  if (entry.refusal === null) return <WaitingLine label={waitingLabel} />;
  return (
    <RefusedLine
      reason={entry.refusal}
      onRetry={() => void outbox.retryEntry(entry)}
      onDiscard={() => void outbox.discardEntry(entry)}
    />
  );
}
