import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { launchSignedIn } from '../support/app.tsx';
import { createUser } from '../support/server.ts';

test('the skeleton of a screen below the top one does not animate', async () => {
  const runningLoops = new Set();
  const loopSpy = jest.spyOn(Animated, 'loop').mockImplementation((animation) => ({
    start: () => runningLoops.add(animation),
    stop: () => runningLoops.delete(animation),
  }));

  await launchSignedIn(await createUser(), '/activities/new');
  await screen.findByRole('button', { name: /^Save/ });
  loopSpy.mockRestore();

  expect(screen.getByLabelText('Loading', { includeHiddenElements: true })).toBeOnTheScreen();
  await waitFor(() => expect(runningLoops.size).toBe(0));
});
