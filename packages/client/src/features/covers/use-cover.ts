import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { isRefusedEntry, type OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useSession } from '../../core/session/context.ts';
import type { MenuAction } from '../../ui/overlay/action-menu.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { saveUnsentPhoto } from '../photos/upload.ts';
import { usePhotoPicker } from '../photos/use-photo-picker.tsx';
import { setCoverCommand, type CoverSubject } from './commands.ts';

interface Cover {
  /** The saved cover, or the latest unsent one. */
  photoUrl: string | null;
  unsentEntries: OutboxEntry[];
  /** For a host's menu. */
  actions: MenuAction[];
  /** Render it anywhere on the screen. */
  sourceMenu: ReactElement;
}

export function useCover(subject: CoverSubject, savedPhotoUrl: string | null = null): Cover {
  const session = useSession();
  const unsentEntries = useOutboxEntries(setCoverCommand, ({ id }) => id === subject.id);
  const latestEntry = unsentEntries.at(-1);
  const photoUrl = latestEntry ? latestEntry.payload.photoUrl : savedPhotoUrl;

  async function enqueueChange(newPhotoUrl: string | null): Promise<void> {
    // A refused photo would hold up its replacement.
    const refusedEntries = unsentEntries.filter(isRefusedEntry);
    await Promise.all(refusedEntries.map(session.outbox.discardEntry));
    await session.outbox.enqueue(setCoverCommand, { ...subject, photoUrl: newPhotoUrl });
  }

  const { openPicker, sourceMenu } = usePhotoPicker(async (pickedUri) =>
    enqueueChange(await saveUnsentPhoto(session, pickedUri)),
  );
  const { onPress: removeCover } = useConfirmedAction(
    {
      title: 'Remove the cover photo?',
      message: 'You can add another at any time.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    () => enqueueChange(null),
  );

  const actions = photoUrl
    ? [
        { label: 'Change cover photo', icon: ImagePlus, onPress: openPicker },
        { label: 'Remove cover photo', icon: ImageMinus, onPress: removeCover },
      ]
    : [{ label: 'Add cover photo', icon: ImagePlus, onPress: openPicker }];
  return { photoUrl, unsentEntries, actions, sourceMenu };
}
