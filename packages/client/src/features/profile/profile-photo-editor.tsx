import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { isRefusedEntry } from '../../core/outbox/entry.ts';
import { useOutbox, useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useMe } from '../../core/session/me.ts';
import { Button } from '../../ui/controls/button.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { usePhotoEditor } from '../photos/use-photo-editor.ts';
import { EntryStatus } from '../sync/entry-status.tsx';
import { UserAvatar } from '../users/user-avatar.tsx';
import { setProfilePhotoCommand } from './commands.ts';

/** Queues a change as soon as it is made, independently of the form around it. */
export function ProfilePhotoEditor(): ReactElement {
  const outbox = useOutbox();
  const me = useMe();
  const entries = useOutboxEntries(setProfilePhotoCommand);
  const statusEntry = entries.find(isRefusedEntry) ?? entries[0];
  const user = { ...me, ...entries.at(-1)?.payload };

  const { openPicker, removePhoto, sourceMenu } = usePhotoEditor({
    unsentEntries: entries,
    removalQuestion: {
      title: 'Remove your photo?',
      message: 'Others will see your initials instead.',
    },
    enqueueChange: (photoUrl) => outbox.enqueue(setProfilePhotoCommand, { photoUrl }),
  });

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
            onPress={removePhoto}
          />
        )}
      </Row>
      {statusEntry && <EntryStatus entry={statusEntry} />}
      {sourceMenu}
    </Stack>
  );
}
