import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { files } from '../../../apps/phone/src/adapters/files.ts';
import { camera } from '../native/camera.ts';
import { setConnected } from '../native/network.ts';
import { shareSheet } from '../native/sharing.ts';
import { launchSignedIn } from '../support/app.tsx';
import { createUserNearEvent, serverUrl } from '../support/server.ts';

function getNativeCamera() {
  const [view] = screen.container.queryAll((node) => node.props.barcodeScannerEnabled);
  if (!view) throw new Error('No camera view is scanning');
  return view;
}

test('a card scanned offline checks its holder in on reconnecting', async () => {
  const { user, host, event } = await createUserNearEvent();
  await user.api.joinEvent({ params: event });
  const { url } = await user.api.getMemberCard();
  await launchSignedIn(host, `/events/${event.id}/door`);
  await waitFor(getNativeCamera);

  await act(() => setConnected(false));
  await act(() =>
    getNativeCamera().props.onBarcodeScanned({ nativeEvent: { type: 'qr', data: url } }),
  );
  await screen.findByText('Checked in');
  await act(() => setConnected(true));

  await waitFor(async () =>
    expect((await user.api.getRegistration({ params: event })).checkedIn).toBe(true),
  );
});

test('a refused camera permission is explained', async () => {
  const { host, event } = await createUserNearEvent();
  camera.isAllowed = false;

  await launchSignedIn(host, `/events/${event.id}/door`);

  expect(await screen.findByText(/Allow Turnout to use the camera/)).toBeOnTheScreen();
});

test('the same file can be downloaded and shared twice', async () => {
  const download = { url: serverUrl, headers: {}, fileName: 'register.csv', mediaType: 'text/csv' };

  await files.saveDownload(download);
  await files.saveDownload(download);

  const expectedFile = { uri: expect.stringMatching(/\/register\.csv$/), mimeType: 'text/csv' };
  expect(shareSheet.files).toMatchObject([expectedFile, expectedFile]);
});
