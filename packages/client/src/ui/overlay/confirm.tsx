import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../controls/button.tsx';
import { ScrollArea } from '../layout/scroll-area.tsx';
import { Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { useConfirmStore, type ConfirmOptions, type ConfirmRequest } from './confirm-store.ts';
import { ModalFrame } from './modal-frame.tsx';

/** Returns a function that asks a question. Its promise resolves once the dialog is dismissed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return useStore(useConfirmStore(), (state) => state.confirm);
}

/**
 * iOS presents a modal only from the topmost one. Every sheet therefore has an outlet, as does the
 * root (with no `sheetId`), and only the topmost outlet draws the dialog.
 */
export function ConfirmOutlet({ sheetId }: { sheetId?: string }): ReactElement | null {
  const { request, sheetIds, settleRequest } = useStore(useConfirmStore());
  if (!request || sheetIds.at(-1) !== sheetId) return null;
  return (
    <ConfirmDialog
      key={request.id}
      request={request}
      onClosed={(isConfirmed) => settleRequest(request, isConfirmed)}
    />
  );
}

interface ConfirmDialogProps {
  request: ConfirmRequest;
  onClosed: (isConfirmed: boolean) => void;
}

function ConfirmDialog({ request, onClosed }: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  return (
    <ModalFrame
      label={title}
      placement="center"
      isOpen={status === 'open'}
      onClose={() => setStatus('cancelled')}
      onClosed={() => onClosed(status === 'confirmed')}
    >
      <ScrollArea>
        <Stack gap="xl" padding="xl">
          <Stack gap="sm">
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
          </Stack>
          {/* Cancel is first in focus order, so that a stray Enter confirms nothing. */}
          <Stack gap="sm" style={{ flexDirection: 'column-reverse' }}>
            <Button label={cancelLabel} variant="neutral" onPress={() => setStatus('cancelled')} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'filled'}
              onPress={() => setStatus('confirmed')}
            />
          </Stack>
        </Stack>
      </ScrollArea>
    </ModalFrame>
  );
}
