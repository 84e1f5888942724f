import { useQuery } from '@tanstack/react-query';
import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { createLibraryQuery } from '../query/library-query.ts';

export const imageLibraryQuery = createLibraryQuery('image', async () => ({
  Image: (await import('expo-image')).Image,
}));

/** Draws nothing until the library has loaded. */
export function Image(props: ImageProps): ReactElement | null {
  const { data: library } = useQuery(imageLibraryQuery);
  return library ? <library.Image {...props} /> : null;
}
