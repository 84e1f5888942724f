import { messageContentSchema } from '@turnout/domain/chat/message.ts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useSession } from '../../core/session/context.ts';
import { ErrorText } from '../../ui/error-text.tsx';
import { GrowingInput } from '../../ui/growing-input.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/stack.tsx';
import { useAction } from '../../ui/use-action.ts';
import { sendMessageCommand } from './commands.ts';
import { useDraft } from './drafts.ts';

interface ComposerProps {
  threadId: string;
  /** Called once a message is in the outbox. */
  onQueued: () => void;
}

export function Composer({ threadId, onQueued }: ComposerProps): ReactElement {
  const { outbox, createId } = useSession();
  const [text, setText] = useDraft(threadId);
  const { data: content, error } = messageContentSchema.safeParse({ text });
  const errorMessage = text.trim() === '' ? undefined : error?.issues[0]?.message;

  const { onPress: sendMessage } = useAction(async () => {
    if (!content) return;
    // Cleared first, so that a second tap or further typing cannot send the same text twice.
    setText('');
    try {
      await outbox.enqueue(sendMessageCommand, { ...content, threadId, messageId: createId() });
    } catch (enqueueError) {
      setText(text);
      throw enqueueError;
    }
    onQueued();
  });

  return (
    <>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
      <Row align="flex-end">
        <GrowingInput label="Message" value={text} onChange={setText} onSubmit={sendMessage} />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="filled"
          isDisabled={!content}
          onPress={sendMessage}
        />
      </Row>
    </>
  );
}
