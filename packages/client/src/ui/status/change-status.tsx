import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Button } from '../controls/button.tsx';
import { ErrorText } from '../fields/error-text.tsx';
import { IconText } from '../graphics/icon-text.tsx';
import { Row, Stack } from '../layout/stack.tsx';

/** Marks an item whose change is still in the outbox. */
export function WaitingLine({ label = 'Waiting to send' }: { label?: string }): ReactElement {
  return (
    <Stack role="status">
      <IconText icon={Clock}>{label}</IconText>
    </Stack>
  );
}

interface RefusedLineProps {
  reason: string;
  onRetry: () => void;
  onDiscard: () => void;
}

/** Marks an item whose queued change the server refused. */
export function RefusedLine({ reason, onRetry, onDiscard }: RefusedLineProps): ReactElement {
  return (
    <Stack gap="xs">
      <ErrorText message={reason} />
      <Row wrap>
        <Button label="Retry" variant="tinted" size="compact" onPress={onRetry} />
        <Button label="Discard" variant="neutral" size="compact" onPress={onDiscard} />
      </Row>
    </Stack>
  );
}
