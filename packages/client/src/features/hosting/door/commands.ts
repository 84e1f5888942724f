import type { WalkIn } from '@turnout/domain/hosting/endpoints.ts';
import type { Guest } from '@turnout/domain/hosting/register.ts';
import { formatPeopleCount } from '@turnout/domain/units/count.ts';
import type { Command } from '../../../core/outbox/command.ts';
import { refreshRegister } from '../cache.ts';

export const addWalkInCommand: Command<{
  eventId: string;
  walkIn: WalkIn;
  /** Identifies the person, whether `walkIn` holds their card or their id. */
  cardDigest: string;
  /** Unknown for a card that is not on the register. */
  displayName?: string;
}> = {
  type: 'hosting.add-walk-in',
  describe: ({ displayName = 'the holder of a scanned card' }) => `Add ${displayName} as a walk-in`,
  getSubject: ({ cardDigest }) => `walk-in:${cardDigest}`,
  isCollapsible: true,
  async send({ api, queryClient }, { eventId, walkIn }) {
    await api.addWalkIn({ params: { id: eventId }, body: walkIn });
    await refreshRegister(queryClient);
  },
};

export const setGuestCommand: Command<{ eventId: string; guest: Guest; isPresent: boolean }> = {
  type: 'hosting.set-guest',
  describe: ({ guest, isPresent }) =>
    isPresent ? `Add ${guest.name} as a walk-in` : `Remove ${guest.name}`,
  getSubject: ({ guest }) => `guest:${guest.id}`,
  isCollapsible: true,
  async send({ api, queryClient }, { eventId, guest, isPresent }) {
    const params = { id: eventId, guestId: guest.id };
    await (isPresent
      ? api.addGuest({ params, body: { name: guest.name } })
      : api.removeGuest({ params }));
    await refreshRegister(queryClient);
  },
};

export const setNoShowsCommand: Command<{ eventId: string; userIds: string[]; isNoShow: boolean }> =
  {
    type: 'hosting.set-no-shows',
    describe: ({ userIds, isNoShow }) =>
      `${isNoShow ? 'Mark' : 'Undo'} a no-show for ${formatPeopleCount(userIds.length)}`,
    getSubject: ({ eventId }) => `no-shows:${eventId}`,
    async send({ api, queryClient }, { eventId, ...body }) {
      await api.setNoShows({ params: { id: eventId }, body });
      await refreshRegister(queryClient);
    },
  };

export const doorCommands: Command[] = [addWalkInCommand, setGuestCommand, setNoShowsCommand];
