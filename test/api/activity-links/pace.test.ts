import { NO_STATED_PACE } from '@turnout/domain/pace/pace.ts';
import { subDays } from 'date-fns/subDays';
import { afterAll, describe, expect, test } from 'vitest';
import { createManualActivity } from '../../support/activities.ts';
import { createFinishedRun, createLinkedRun } from '../../support/activity-links.ts';
import { deleteAccount } from '../../support/deletion.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

describe('the stated pace', () => {
  const STATED_PACE = { plannedDistanceM: 6000, fastPaceSecPerKm: 400, slowPaceSecPerKm: 420 };

  async function createAndEditEvent(body) {
    const host = await createUser(server);
    return host.api.updateEvent({ params: await createPublishedEvent(host, STATED_PACE), body });
  }

  test('survives an edit of another field', async () => {
    expect(await createAndEditEvent({ title: 'New title' })).toMatchObject(STATED_PACE);
  });

  test('is cleared when the activity changes to one with no pace', async () => {
    expect(await createAndEditEvent({ activity: 'yoga' })).toMatchObject(NO_STATED_PACE);
  });

  test('is refused when its ends are reversed', async () => {
    await expect(createAndEditEvent({ fastPaceSecPerKm: 430 })).rejects.toMatchObject({
      fields: { fastPaceSecPerKm: "The fastest pace can't be slower than the slowest" },
    });
  });
});

describe('my own pace', () => {
  function createWorkout(user, { daysAgo = 1, ...fields }) {
    const startedAt = subDays(server.clock.getNow(), daysAgo).toISOString();
    return createManualActivity(user, { startedAt, distanceM: 5000, ...fields });
  }

  test('is the median of my recent activities', async () => {
    const user = await createUser(server);
    for (const durationSec of [1500, 2050, 4000]) await createWorkout(user, { durationSec });
    const pace = await user.api.getEventPace({ params: await createPublishedEvent(user) });
    expect(pace.ownPaceSecPerKm).toBe(410);
  });

  test.each([{ daysAgo: 61 }, { type: 'ride' }, { distanceM: 0 }])(
    'ignores an activity with %o',
    async (fields) => {
      const user = await createUser(server);
      await createWorkout(user, fields);
      const pace = await user.api.getEventPace({ params: await createPublishedEvent(user) });
      expect(pace.ownPaceSecPerKm).toBeNull();
    },
  );
});

describe('the kept pace', () => {
  const FIVE_PACES = [250, 300, 364, 400, 500];

  /** The first runners of a new series link at `paces`, all at once. Five more have not linked. */
  async function createSeries(paces) {
    const { host, event, users } = await createFinishedRun(server, { userCount: paces.length + 5 });
    const linkRuns = (runners, runnerPaces) =>
      Promise.all(
        runnerPaces.map((paceSecPerKm, index) =>
          createLinkedRun(runners[index], event, { paceSecPerKm }),
        ),
      );
    const activities = await linkRuns(users, paces);
    const nextDate = (await host.api.listEventDates({ params: event })).items.at(-1);
    const getKeptPace = async () =>
      (await host.api.getEventPace({ params: nextDate })).keptPaceSecPerKm;
    return { users, newcomers: users.slice(paces.length), activities, linkRuns, getKeptPace };
  }

  test('is absent with four people, however many recordings they link', async () => {
    const { users, linkRuns, getKeptPace } = await createSeries(FIVE_PACES.slice(1));
    await linkRuns(users, [300, 300]);
    expect(await getKeptPace()).toBeNull();
  });

  test('is the median of five people, rounded to 15 s/km', async () => {
    const { getKeptPace } = await createSeries(FIVE_PACES);
    expect(await getKeptPace()).toBe(360);
  });

  test('moves only with the fifth new person', async () => {
    const { newcomers, linkRuns, getKeptPace } = await createSeries(FIVE_PACES);
    await linkRuns(newcomers, [450, 450, 450, 450]);
    expect(await getKeptPace()).toBe(360);
    await linkRuns(newcomers.slice(4), [450]);
    expect(await getKeptPace()).toBe(450);
  });

  test.each([
    ['unlinks', (user, params) => user.api.unlinkActivity({ params })],
    [
      'edits the activity',
      (user, params) =>
        user.api.updateActivity({ params, body: { type: 'walk', durationSec: 9000 } }),
    ],
    ['deletes the activity', (user, params) => user.api.deleteActivity({ params })],
    ['deletes the account', (user) => deleteAccount(server, user)],
  ])('stays when the median runner %s', async (_name, applyChange) => {
    const { users, newcomers, activities, linkRuns, getKeptPace } = await createSeries(FIVE_PACES);
    await applyChange(users[2], activities[2]);
    await linkRuns(newcomers, [450]);
    expect(await getKeptPace()).toBe(360);
  });

  test('does not count people as new when they unlink and link again', async () => {
    const { users, activities, linkRuns, getKeptPace } = await createSeries(FIVE_PACES);
    await Promise.all(
      activities.map((params, index) => users[index].api.unlinkActivity({ params })),
    );
    await linkRuns(users, [450, 450, 450, 450, 450]);
    expect(await getKeptPace()).toBe(360);
  });

  test('does not count someone who unlinked before it was published', async () => {
    const { users, newcomers, activities, linkRuns, getKeptPace } = await createSeries(
      FIVE_PACES.slice(1),
    );
    await users[0].api.unlinkActivity({ params: activities[0] });
    await linkRuns(newcomers, [450]);
    expect(await getKeptPace()).toBeNull();
  });
});
