import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isTransient?: boolean; usesPosition?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The device's own idea of being online is not trusted: a request finds out.
        networkMode: 'always',
        // A failure shows Retry at once, and reconnecting fetches again.
        retry: false,
        // `persistQueries` bounds the cache by count, so nothing expires with age.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}
