import { messageContentSchema } from '@turnout/domain/chat/message.ts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { memo, useState, type ReactElement } from 'react';
import { useSession } from '../../core/session/context.ts';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { ErrorText } from '../../ui/fields/error-text.tsx';
import { GrowingInput } from '../../ui/fields/growing-input.tsx';
import { PickedPhoto } from '../../ui/graphics/photo-frame.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useLeaveGuard } from '../../ui/hooks/use-leave-guard.ts';
import { Row } from '../../ui/layout/stack.tsx';
import { useConfirm } from '../../ui/overlay/confirm.tsx';
import { saveUnsentPhoto } from '../photos/upload.ts';
import { usePhotoPicker } from '../photos/use-photo-picker.tsx';
import type { ChatReference } from './chat-reference.ts';
import { sendMessageCommand } from './commands.ts';
import { useDraft } from './drafts.ts';

interface ComposerProps {
  chat: ChatReference;
  /** Called once a message is in the outbox. */
  onQueued: () => void;
}

export function Composer({ chat, onQueued }: ComposerProps): ReactElement {
  const session = useSession();
  const confirm = useConfirm();
  const [text, setText] = useDraft(chat);
  const [pickedUri, setPickedUri] = useState<string | null>(null);
  const { data: trimmedText = '', error } = messageContentSchema.shape.text.safeParse(text);
  const errorMessage = error?.issues[0]?.message;
  const canSend = !error && (trimmedText !== '' || pickedUri !== null);

  // The text is kept as a draft, but the photo is not.
  useLeaveGuard(pickedUri !== null, () =>
    confirm({
      title: 'Discard this photo?',
      message: "It hasn't been sent yet.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    }),
  );

  const { onPress: sendMessage } = useAction(async () => {
    if (!canSend) return;
    // Cleared first, so that a second tap or further typing cannot send the same text twice.
    setText('');
    setPickedUri(null);
    try {
      const photoUrl = pickedUri && (await saveUnsentPhoto(session, pickedUri));
      const message = { ...chat, messageId: session.createId(), text: trimmedText, photoUrl };
      await session.outbox.enqueue(sendMessageCommand, message);
    } catch (enqueueError) {
      setText(text);
      setPickedUri(pickedUri);
      throw enqueueError;
    }
    onQueued();
  });

  return (
    <>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
      {pickedUri !== null && (
        <PickedPhoto uri={pickedUri} variant="attachment" onRemove={() => setPickedUri(null)} />
      )}
      <Row align="flex-end">
        <AddPhotoButton onPicked={setPickedUri} />
        <GrowingInput label="Message" value={text} onChange={setText} onSubmit={sendMessage} />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="filled"
          isDisabled={!canSend}
          onPress={sendMessage}
        />
      </Row>
    </>
  );
}

/** Memoised, so that a keystroke does not render the button and its menu. */
const AddPhotoButton = memo(function AddPhotoButton({
  onPicked,
}: {
  onPicked: (pickedUri: string) => void;
}): ReactElement {
  const { openPicker, sourceMenu } = usePhotoPicker(onPicked);
  return (
    <>
      <IconButton icon={ImagePlus} label="Add a photo" variant="tinted" onPress={openPicker} />
      {sourceMenu}
    </>
  );
});
