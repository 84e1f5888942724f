import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { deviceLocation } from '../native/location.ts';
import { launchApp, launchSignedIn, pressButton } from '../support/app.tsx';
import { deliverRunLocations } from '../support/recording.ts';
import { createUser } from '../support/server.ts';

test('a run that continues with no screen mounted is saved in full', async () => {
  const user = await createUser();
  await launchSignedIn(user, '/track');
  await pressButton('Start');
  await screen.findByText('Finding GPS');
  await screen.unmount();

  await deliverRunLocations();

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
