import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { openUserSocket } from './core/realtime/user-socket.ts';
import { useSession } from './core/session/context.ts';
import { useRefreshNotifiedEvents } from './features/events/use-refresh-notified-events.ts';
import { NotificationPresenter } from './features/notifications/notification-presenter.tsx';
import { useRestoreRecording } from './features/tracking/use-recorder.ts';
import { useChunkState } from './navigation/chunk-loader.ts';
import { ENDPOINTS_BY_TOPIC } from './topics.ts';
import { imageLibraryQuery } from './ui/graphics/image.tsx';

/** What runs while a user is signed in, on every screen. It is inside the navigation container. */
export function SessionEffects(): ReactElement {
  const session = useSession();
  const { chunk } = useChunkState();
  useEffect(() => openUserSocket(session, ENDPOINTS_BY_TOPIC).close, [session]);
  useRestoreRecording();
  useRefreshNotifiedEvents();
  // Prefetched, so that a photo which is picked offline shows.
  useQuery({ ...imageLibraryQuery, enabled: chunk !== null });
  return (
    <>
      <NotificationPresenter />
      {chunk && <chunk.CardPrefetcher />}
      {chunk && <chunk.Celebrations />}
    </>
  );
}
