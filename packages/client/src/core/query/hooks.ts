import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { EndpointName, InputOf, ResponseOf } from '@turnout/domain/api/contract.ts';
import { operations } from '@turnout/domain/api/operations.ts';
import { sendRequest, type UntypedInput } from '@turnout/domain/api/request.ts';
import { useIsScreenFocused } from '../../platform/screen-focus.ts';
import { useSession } from '../session/context.ts';
import type { SessionServices } from '../session/services.ts';
import { getListKey, getQueryKey, type ListData, type ListEndpointName } from './cache.ts';

const TRANSIENT_GC_TIME_MS = 60_000;
/** Fetching a list again requests every loaded page, so a scrolled list stays fresh for longer. */
const SCROLLED_LIST_STALE_TIME_MS = 120_000;

export interface ApiQueryOptions {
  enabled?: boolean;
  /** Not stored on the device. For results that change with each keystroke or map movement. */
  isTransient?: boolean;
  /** Waits briefly for the device's position, and fetches again when the position changes. */
  usesPosition?: boolean;
  /** Shows the previous input's data while a new input loads. */
  keepsPreviousData?: boolean;
  /** By default a query is fetched again each time that its screen is focused. */
  staleTime?: number;
}

/** Reads an endpoint through the cache. */
export function useApiQuery<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  options: ApiQueryOptions = {},
): UseQueryResult<ResponseOf<Name>> {
  const session = useSession();
  const query = useQuery({
    queryKey: getQueryKey(name, input),
    queryFn: () => fetchEndpoint(session, name, input, options),
    ...useObserverOptions(options),
  });
  return query as UseQueryResult<ResponseOf<Name>>;
}

/** Reads a paged endpoint through the cache. */
export function useApiList<Name extends ListEndpointName>(
  name: Name,
  input: InputOf<Name>,
  options: ApiQueryOptions = {},
): UseInfiniteQueryResult<ListData<Name>> {
  const session = useSession();
  const { params, query } = input as UntypedInput;
  return useInfiniteQuery({
    queryKey: getListKey(name, input),
    queryFn: async ({ pageParam }) => {
      const pageInput = { params, query: { ...query, cursor: pageParam ?? undefined } };
      return (await fetchEndpoint(session, name, pageInput, options)) as ResponseOf<Name>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > 1 ? SCROLLED_LIST_STALE_TIME_MS : 0,
    ...useObserverOptions(options),
  });
}

interface ObserverOptions extends Pick<ApiQueryOptions, 'enabled' | 'staleTime'> {
  subscribed: boolean;
  gcTime: number;
  meta: QueryMeta;
  placeholderData: typeof keepPreviousData | undefined;
}

function useObserverOptions({
  isTransient,
  usesPosition,
  keepsPreviousData,
  ...options
}: ApiQueryOptions): ObserverOptions {
  return {
    ...options,
    // A screen that is out of focus neither renders nor fetches.
    subscribed: useIsScreenFocused(),
    gcTime: isTransient ? TRANSIENT_GC_TIME_MS : Infinity,
    meta: { isTransient, usesPosition },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

async function fetchEndpoint(
  session: SessionServices,
  name: EndpointName,
  input: UntypedInput,
  { usesPosition }: ApiQueryOptions,
): Promise<unknown> {
  if (usesPosition) await session.position.waitForPosition();
  return sendRequest(session.connection, operations[name], input, {});
}
