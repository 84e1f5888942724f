import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { isRefusedEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useSession } from '../../core/session/context.ts';
import { useMe } from '../../core/session/me.ts';
import { Button } from '../../ui/button.tsx';
import { Row, Stack } from '../../ui/stack.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { saveUnsentPhoto } from '../photos/upload.ts';
import { usePhotoPicker } from '../photos/use-photo-picker.tsx';
import { EntryStatus } from '../sync/entry-status.tsx';
import { UserAvatar } from '../users/user-avatar.tsx';
import { setProfilePhotoCommand } from './commands.ts';

/** Queues a change as soon as it is made, independently of the form around it. */
export function ProfilePhotoEditor(): ReactElement {
  const session = useSession();
  const me = useMe();
  const entries = useOutboxEntries(setProfilePhotoCommand);
  const refusedEntries = entries.filter(isRefusedEntry);
  const statusEntry = refusedEntries[0] ?? entries[0];
  const user = { ...me, ...entries.at(-1)?.payload };

  async function enqueueChange(photoUrl: string | null): Promise<void> {
    // A refused photo would hold up its replacement.
    await Promise.all(refusedEntries.map(session.outbox.discardEntry));
    await session.outbox.enqueue(setProfilePhotoCommand, { photoUrl });
  }

  const { openPicker, sourceMenu } = usePhotoPicker(async (pickedUri) =>
    enqueueChange(await saveUnsentPhoto(session, pickedUri)),
  );
  const removeAction = useConfirmedAction(
    {
      title: 'Remove your photo?',
      message: 'Others will see your initials instead.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    () => enqueueChange(null),
  );

  return (
    <Stack align="center" gap="sm">
      <UserAvatar user={user} size="large" />
      <Row wrap justify="center">
        <Button
          label={user.photoUrl ? 'Change photo' : 'Add a photo'}
          icon={Camera}
          variant="tinted"
          size="compact"
          onPress={openPicker}
        />
        {user.photoUrl !== null && (
          <Button
            label="Remove"
            accessibleName="Remove photo"
            variant="neutral"
            size="compact"
            onPress={removeAction.onPress}
          />
        )}
      </Row>
      {statusEntry && <EntryStatus entry={statusEntry} />}
      {sourceMenu}
    </Stack>
  );
}
