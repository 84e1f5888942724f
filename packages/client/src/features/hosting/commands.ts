import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import type { Command } from '../../core/outbox/command.ts';
import { invalidateEndpoints } from '../../core/query/cache.ts';
import { storeRegistrant } from './cache.ts';
import { doorCommands } from './door/commands.ts';

export interface RegistrantPayload {
  eventId: string;
  userId: string;
  /** Names the person in the list of unsent changes. */
  displayName: string;
}

export const setCheckInCommand: Command<RegistrantPayload & { checkedIn: boolean }> = {
  type: 'hosting.set-check-in',
  describe: ({ displayName, checkedIn }) =>
    checkedIn ? `Check in ${displayName}` : `Undo the check-in of ${displayName}`,
  getSubject: ({ eventId, userId }) => `check-in:${eventId}:${userId}`,
  isCollapsible: true,
  async send({ api, queryClient }, { eventId, userId, checkedIn }) {
    const params = { id: eventId, userId };
    storeRegistrant(queryClient, params, await api.setCheckIn({ params, body: { checkedIn } }));
  },
};

export const setRemovalCommand: Command<RegistrantPayload & { isRemoved: boolean }> = {
  type: 'hosting.set-removal',
  describe: ({ displayName, isRemoved }) => `${isRemoved ? 'Remove' : 'Readmit'} ${displayName}`,
  getSubject: ({ eventId, userId }) => `removal:${eventId}:${userId}`,
  isCollapsible: true,
  async send({ api, queryClient }, { eventId, userId, isRemoved }) {
    const params = { id: eventId, userId };
    const sendRequest = isRemoved ? api.removeRegistrant : api.readmitRegistrant;
    storeRegistrant(queryClient, params, await sendRequest({ params }));
  },
};

export const withdrawInvitationCommand: Command<RegistrantPayload & { scope: SeriesScope }> = {
  type: 'hosting.withdraw-invitation',
  describe: ({ displayName }) => `Withdraw the invitation of ${displayName}`,
  getSubject: ({ eventId, userId }) => `invitation:${eventId}:${userId}`,
  async send({ api, queryClient }, { eventId, userId, scope }) {
    const params = { id: eventId, userId };
    const state = await api.withdrawInvitation({ params, query: { scope } });
    storeRegistrant(queryClient, params, state);
  },
};

export const messageRegistrantsCommand: Command<{
  eventId: string;
  title: string;
  messageId: string;
  text: string;
}> = {
  type: 'hosting.message-registrants',
  describe: ({ title, text }) => `Message everyone at ${title}: “${text}”`,
  getSubject: ({ messageId }) => `host-message:${messageId}`,
  async send({ api }, { eventId, messageId, text }) {
    await api.messageRegistrants({ params: { id: eventId, messageId }, body: { text } });
  },
};

export const inviteCommunityCommand: Command<{
  eventId: string;
  title: string;
  communityId: string;
  communityName: string;
  scope: SeriesScope;
}> = {
  type: 'hosting.invite-community',
  describe: ({ communityName, title }) => `Invite ${communityName} to ${title}`,
  getSubject: ({ eventId, communityId }) => `community-invitation:${eventId}:${communityId}`,
  async send({ api, queryClient }, { eventId, communityId, scope }) {
    await api.inviteCommunity({ params: { id: eventId }, body: { communityId, scope } });
    void invalidateEndpoints(queryClient, ['listRegistrants']);
  },
};

export const hostingCommands: Command[] = [
  ...doorCommands,
  inviteCommunityCommand,
  setCheckInCommand,
  setRemovalCommand,
  withdrawInvitationCommand,
  messageRegistrantsCommand,
];
