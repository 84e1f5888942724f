import type { SampleUsers } from './accounts.ts';

const INVITATION_EVENT_TITLE = 'Meanwood Valley trail run';

/** Tom invites Maya, who is one of his connections. */
export async function loadSampleInvitation({ tom, maya }: SampleUsers): Promise<void> {
  const { items: hostedEvents } = await tom.api.listHostedEvents();
  const { items: connections } = await tom.api.listConnections();
  const event = hostedEvents.find((item) => item.event.title === INVITATION_EVENT_TITLE)?.event;
  if (event?.status !== 'published' || !connections.some(({ id }) => id === maya.id)) return;
  await tom.api.inviteConnections({ params: { id: event.id }, body: { userIds: [maya.id] } });
}
