import { App } from '@turnout/client/app.tsx';
import { use, useEffect, useState, type ReactElement } from 'react';
import { PAGE_PATHS } from './control-contract.ts';
import { DeskPage } from './desk/desk-page.tsx';
import { initialDevState } from './initial-state.ts';
import { MailboxPage } from './mailbox/mailbox-page.tsx';
import { subscribeToClockOffset } from './platform/clock.ts';
import { createDevPlatform, TAB_DEVICE_NAME } from './platform/dev-platform.ts';

/** One bundle serves the desk, the mailbox and, at every other path, the app. */
export function Root(): ReactElement {
  const devState = use(initialDevState);
  const { pathname } = window.location;
  if (pathname === PAGE_PATHS.desk) return <DeskPage devState={devState} />;
  if (pathname === PAGE_PATHS.mailbox) return <MailboxPage />;
  return <DevApp databaseId={devState.databaseId} />;
}

function DevApp({ databaseId }: { databaseId: string }): ReactElement {
  // The desk names each of its frames. A tab of its own has no name.
  const [platform] = useState(() => createDevPlatform(databaseId, window.name || TAB_DEVICE_NAME));
  // After the clock moves, the app starts again, as it would for someone who returns later.
  useEffect(() => subscribeToClockOffset(() => window.location.reload()), []);
  return <App platform={platform} />;
}
