import { afterAll, describe, expect, test } from 'vitest';
import { getRegistration, setNoShows } from '../../support/clubs.ts';
import { setCheckIn } from '../../support/hosting.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createFullEvent } from './full-event.ts';

const server = await startTestServer();
afterAll(server.close);

describe('a no-show', () => {
  async function createNoShow() {
    const fixture = await createFullEvent(server);
    await server.advanceClock({ minutes: 2 });
    await setNoShows(fixture.host, fixture.event, [fixture.attendee]);
    return fixture;
  }

  test('cannot be marked before the start', async () => {
    const { host, event, attendee } = await createFullEvent(server);
    await expect(setNoShows(host, event, [attendee])).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is shown to the member and the hosts, and to nobody else', async () => {
    const { host, event: params, attendee, waitlisted } = await createNoShow();
    expect(await getRegistration(attendee, params)).toMatchObject({ isNoShow: true });
    expect(await listNotificationsOfKind(attendee, 'event-no-show')).toHaveLength(1);
    expect((await host.api.listRegistrants({ params })).items[0].isNoShow).toBe(true);
    const otherResponses = [
      await waitlisted.api.getEvent({ params }),
      await waitlisted.api.listAttendees({ params }),
    ];
    expect(JSON.stringify(otherResponses)).not.toContain('"isNoShow":true');
  });

  test('yields to a check-in, whichever arrives first', async () => {
    const { host, event, attendee } = await createNoShow();
    await setCheckIn(host, event, attendee);
    await setNoShows(host, event, [attendee]);
    expect(await getRegistration(attendee, event)).toMatchObject({
      checkedIn: true,
      isNoShow: false,
    });
  });

  test('cannot be avoided by leaving after the start', async () => {
    const { event, attendee } = await createFullEvent(server);
    await server.advanceClock({ minutes: 2 });
    await expect(attendee.api.leaveEvent({ params: event })).rejects.toThrow('too late to leave');
  });

  test('cannot be avoided by leaving the community after the start', async () => {
    const { host, community, event, attendee } = await createFullEvent(server);
    await host.api.updateEvent({ params: event, body: { visibility: 'members' } });
    await server.advanceClock({ minutes: 2 });
    await attendee.api.leaveCommunity({ params: community });
    expect(await getRegistration(attendee, event)).toMatchObject({ status: 'going' });
  });

  test('cannot be erased by leaving', async () => {
    const { event, attendee } = await createNoShow();
    await expect(attendee.api.leaveEvent({ params: event })).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('at a members-only event cannot be erased by leaving the community', async () => {
    const { host, community, event, attendee } = await createNoShow();
    await host.api.updateEvent({ params: event, body: { visibility: 'members' } });
    await attendee.api.leaveCommunity({ params: community });
    expect(await getRegistration(attendee, event)).toMatchObject({ isNoShow: true });
  });
});
