import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { buildFixes } from '../../support/activities.ts';
import { deviceLocation } from '../native/location.ts';
import { executeTask } from '../native/task-manager.ts';
import { launchApp, launchSignedIn, pressButton } from '../support/app.tsx';
import { createUser } from '../support/server.ts';

test('a run that continues with no screen mounted is saved in full', async () => {
  const user = await createUser();
  await launchSignedIn(user, '/track');
  await pressButton('Start');
  await screen.findByText('Finding GPS');
  await screen.unmount();

  const locations = buildFixes(
    [
      [0, 0],
      [0, 1000],
    ],
    { startMs: Date.now() },
  ).map(({ lat, lon, t, accuracy }) => ({
    coords: { latitude: lat, longitude: lon, accuracy },
    timestamp: t,
  }));
  await executeTask('record-route', { data: { locations } });

  await launchApp('/track');
  await pressButton('Stop');
  await screen.findByText('Summary');
  await pressButton('Save');
  await waitFor(async () => {
    const { items } = await user.api.listActivities();
    expect(items).toMatchObject([{ type: 'run', distanceM: expect.closeTo(1000) }]);
  });
});

test('with approximate location, Start is disabled and says why', async () => {
  deviceLocation.permission = 'approximate';
  await launchSignedIn(await createUser(), '/track');
  await screen.findByText(/only approximate/);
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});
