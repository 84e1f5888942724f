import { storeCommunity } from '../communities/cache.ts';
import { getCommunitySubject } from '../communities/commands.ts';
import { storeEvent } from '../events/cache.ts';
import { getEventSubject } from '../events/commands.ts';
import { addPhotoUpload } from '../photos/upload.ts';

export interface CoverSubject {
  kind: 'event' | 'community';
  id: string;
}

export const setCoverCommand = addPhotoUpload<CoverSubject & { photoUrl: string | null }>({
  type: 'covers.set',
  describe: ({ kind, photoUrl }) => `${photoUrl ? 'Set' : 'Remove'} the ${kind}'s cover photo`,
  // A subject of its own, so that a slow upload holds up no edit.
  getSubject: ({ id }) => `cover:${id}`,
  getDependencies: ({ kind, id }) => [
    kind === 'event' ? getEventSubject({ eventId: id }) : getCommunitySubject({ communityId: id }),
  ],
  async send({ api, queryClient }, { kind, id, photoUrl }) {
    const input = { params: { id }, body: { photoUrl } };
    if (kind === 'event') await storeEvent(queryClient, await api.setEventCover(input));
    else await storeCommunity(queryClient, await api.setCommunityCover(input));
  },
});
