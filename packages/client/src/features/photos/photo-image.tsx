import type { PhotoSize } from '@turnout/domain/photos/photo.ts';
import type { ImageProps, ImageSource } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../core/session/context.ts';
import { Image } from '../../ui/graphics/image.tsx';
import { usePhotoSource } from './use-photo-source.ts';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit'> {
  photoUrl: string;
  size: PhotoSize;
  /** The text alternative. Omit it when the enclosing control or the adjacent text names the photo. */
  label?: string;
  /** Drawn instead of a photo that failed to load. */
  renderFailure?: (retryLoading: () => void) => ReactElement;
}

/** Fills its parent. A photo that failed to load is requested again on reconnecting. */
export function PhotoImage({
  photoUrl,
  size,
  label = '',
  contentFit = 'cover',
  renderFailure,
}: PhotoImageProps): ReactElement | null {
  const { connectivity } = useSession();
  const source = usePhotoSource(photoUrl, size);
  const [failedSource, setFailedSource] = useState<ImageSource | null>(null);
  useEffect(() => connectivity.subscribeToReconnect(() => setFailedSource(null)), [connectivity]);

  if (!source) return null;
  if (source === failedSource) return renderFailure?.(() => setFailedSource(null)) ?? null;
  return (
    <Image
      source={source}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      recyclingKey={photoUrl}
      onError={() => setFailedSource(source)}
      style={StyleSheet.absoluteFill}
    />
  );
}
