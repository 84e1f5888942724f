import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { MemberCard } from '@turnout/domain/card/card.ts';
import type { ListData } from '../../core/query/cache.ts';
import { useApiList, useApiQuery } from '../../core/query/hooks.ts';
import { qrLibraryQuery } from '../../ui/graphics/qr-code.tsx';

export function useMemberCard(): UseQueryResult<MemberCard> {
  return useApiQuery('getMemberCard', {});
}

export function useOffers(): UseInfiniteQueryResult<ListData<'listOffers'>> {
  return useApiList('listOffers', {});
}

/** Fetches all that the Card screen needs, so that its first opening can be offline. */
export function CardPrefetcher(): null {
  const { data: card } = useMemberCard();
  useOffers();
  useQuery({ ...qrLibraryQuery, enabled: card !== undefined });
  return null;
}
