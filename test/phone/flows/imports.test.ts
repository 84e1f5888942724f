import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildStraightFixes, createRecordedActivity } from '../../support/activities.ts';
import { offerDocument } from '../native/documents.ts';
import { launchSignedIn, pressButton } from '../support/app.tsx';
import { GPX } from '../support/gpx.ts';
import { createUser } from '../support/server.ts';

test('a picked document is imported, and its copy is deleted', async () => {
  const user = await createUser();
  const copy = await offerDocument('run.gpx', GPX);
  await launchSignedIn(user, '/imports');

  await pressButton('Choose files');

  await screen.findByText('Import finished', { includeHiddenElements: true });
  expect((await user.api.listActivities()).items).toMatchObject([{ durationSec: 360 }]);
  expect(copy.exists).toBe(false);
});

test('the native slider trims an activity', async () => {
  const user = await createUser();
  const activity = await createRecordedActivity(user, buildStraightFixes(400));
  await launchSignedIn(user, `/activities/${activity.id}/trim`);

  await fireEvent(await screen.findByLabelText('End'), 'change', { nativeEvent: { value: 9.8 } });
  await pressButton('Save');
  await pressButton('Trim');

  await waitFor(async () =>
    expect(await user.api.getActivity({ params: activity })).toMatchObject({ durationSec: 50 }),
  );
});
