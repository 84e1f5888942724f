import { useEffect } from 'react';
import { openUserSocket } from './core/realtime/user-socket.ts';
import { useSession } from './core/session/context.ts';
import { useRestoreRecording } from './features/tracking/use-recorder.ts';
import { ENDPOINTS_BY_TOPIC } from './topics.ts';

/** What runs while a user is signed in, on every screen. It is inside the navigation container. */
export function SessionEffects(): null {
  const session = useSession();
  useEffect(() => openUserSocket(session, ENDPOINTS_BY_TOPIC).close, [session]);
  useRestoreRecording();
  return null;
}
