import { isRefusedEntry, type OutboxEntry } from '../../core/outbox/entry.ts';
import { useSession } from '../../core/session/context.ts';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import type { ConfirmOptions } from '../../ui/overlay/confirm-store.ts';
import { saveUnsentPhoto } from './upload.ts';
import { usePhotoPicker, type PhotoPicker } from './use-photo-picker.tsx';

interface PhotoEditorOptions {
  unsentEntries: OutboxEntry[];
  removalQuestion: Pick<ConfirmOptions, 'title' | 'message'>;
  /** `photoUrl` is null for a removal. */
  enqueueChange: (photoUrl: string | null) => Promise<void>;
}

interface PhotoEditor extends PhotoPicker {
  removePhoto: () => void;
}

/** Replaces or removes the one photo of a profile, an event or a community. */
export function usePhotoEditor({
  unsentEntries,
  removalQuestion,
  enqueueChange,
}: PhotoEditorOptions): PhotoEditor {
  const session = useSession();

  async function replacePhoto(photoUrl: string | null): Promise<void> {
    // A refused photo would hold up its replacement.
    await Promise.all(unsentEntries.filter(isRefusedEntry).map(session.outbox.discardEntry));
    await enqueueChange(photoUrl);
  }

  const picker = usePhotoPicker(async (pickedUri) =>
    replacePhoto(await saveUnsentPhoto(session, pickedUri)),
  );
  const removeAction = useConfirmedAction(
    { ...removalQuestion, confirmLabel: 'Remove', isDestructive: true },
    () => replacePhoto(null),
  );
  return { ...picker, removePhoto: removeAction.onPress };
}
