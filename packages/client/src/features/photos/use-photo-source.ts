import { toAuthHeaders } from '@turnout/domain/api/protocol.ts';
import { toPhotoId, type PhotoSize } from '@turnout/domain/photos/photo.ts';
import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { useSession } from '../../core/session/context.ts';

/** The device's own copy while the photo is unsent, and otherwise the server's. Null while unknown. */
export function usePhotoSource(photoUrl: string, size: PhotoSize): ImageSource | null {
  const { platform, token } = useSession();
  const localUri = useUnsentPhotoUri(photoUrl);
  // In a browser, expo-image downloads the photo again whenever the source's identity changes.
  return useMemo(() => {
    if (localUri === undefined) return null;
    if (localUri) return { uri: localUri };
    return {
      uri: `${platform.serverUrl}${photoUrl}?size=${size}`,
      headers: toAuthHeaders(token),
    };
  }, [localUri, platform, photoUrl, size, token]);
}

/** Undefined during the lookup, and null when no queued change holds the photo. */
function useUnsentPhotoUri(photoUrl: string): string | null | undefined {
  const { outbox, platform } = useSession();
  const isQueued = useStore(outbox.store, ({ entries }) =>
    entries.some((entry) => hasPhotoUrl(entry, photoUrl)),
  );
  const [lookup, setLookup] = useState<{ photoUrl: string; uri: string | null }>();

  useEffect(() => {
    if (!isQueued) return;
    platform.photos.unsentPhotos
      .findUri(toPhotoId(photoUrl))
      .then((uri) => setLookup({ photoUrl, uri }), console.warn);
  }, [isQueued, platform, photoUrl]);

  if (!isQueued) return null;
  return lookup?.photoUrl === photoUrl ? lookup.uri : undefined;
}

function hasPhotoUrl({ payload }: OutboxEntry, photoUrl: string): boolean {
  const isObject = typeof payload === 'object' && payload !== null;
  return isObject && 'photoUrl' in payload && payload.photoUrl === photoUrl;
}
