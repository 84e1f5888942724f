import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { WeightEntry } from '@turnout/domain/progress/weight.ts';
import { useMemo } from 'react';
import { isWaitingEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import type { ListData } from '../../core/query/cache.ts';
import { useApiList } from '../../core/query/hooks.ts';
import { changeWeightCommand } from './commands.ts';
import { applyWeightChanges } from './weights.ts';

interface Weights {
  query: UseInfiniteQueryResult<ListData<'listWeights'>>;
  /** Newest first, with unsent changes applied. */
  entries: WeightEntry[];
}

export function useWeights(): Weights {
  const query = useApiList('listWeights', {});
  const unsentEntries = useOutboxEntries(changeWeightCommand);
  const entries = useMemo(() => {
    // A refused deletion leaves its row in place, where the refusal is shown.
    const changes = unsentEntries
      .filter((entry) => entry.payload.kg !== null || isWaitingEntry(entry))
      .map(({ payload }) => payload);
    return applyWeightChanges(query.data?.pages.flatMap((page) => page.items) ?? [], changes);
  }, [query.data, unsentEntries]);
  return { query, entries };
}
