import { updateMeCommand } from '../../core/session/me.ts';
import { addPhotoUpload } from '../photos/upload.ts';

export const setProfilePhotoCommand = addPhotoUpload<{ photoUrl: string | null }>({
  type: 'me.set-photo',
  describe: ({ photoUrl }) => `${photoUrl ? 'Change' : 'Remove'} your profile photo`,
  // A subject of its own, so that a slow upload holds up no other profile change.
  getSubject: () => 'profile-photo',
  send: (ctx, changes) => updateMeCommand.send(ctx, changes),
});
