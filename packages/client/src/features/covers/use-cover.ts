import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutbox, useOutboxEntries } from '../../core/outbox/hooks.ts';
import type { MenuAction } from '../../ui/overlay/action-menu.tsx';
import { usePhotoEditor } from '../photos/use-photo-editor.ts';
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
  const outbox = useOutbox();
  const unsentEntries = useOutboxEntries(setCoverCommand, ({ id }) => id === subject.id);
  const latestEntry = unsentEntries.at(-1);
  const photoUrl = latestEntry ? latestEntry.payload.photoUrl : savedPhotoUrl;

  const { openPicker, removePhoto, sourceMenu } = usePhotoEditor({
    unsentEntries,
    removalQuestion: {
      title: 'Remove the cover photo?',
      message: 'You can add another at any time.',
    },
    enqueueChange: (newPhotoUrl) =>
      outbox.enqueue(setCoverCommand, { ...subject, photoUrl: newPhotoUrl }),
  });

  const actions = photoUrl
    ? [
        { label: 'Change cover photo', icon: ImagePlus, onPress: openPicker },
        { label: 'Remove cover photo', icon: ImageMinus, onPress: removePhoto },
      ]
    : [{ label: 'Add cover photo', icon: ImagePlus, onPress: openPicker }];
  return { photoUrl, unsentEntries, actions, sourceMenu };
}
