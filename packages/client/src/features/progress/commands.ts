import type { QueryClient } from '@tanstack/react-query';
import type { WeightChange } from '@turnout/domain/progress/weight.ts';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Command } from '../../core/outbox/command.ts';
import { getListKey, invalidateEndpoints, type ListData } from '../../core/query/cache.ts';
import { applyWeightChanges } from './weights.ts';

export const changeWeightCommand: Command<WeightChange> = {
  type: 'progress.change-weight',
  describe: ({ date, kg }) =>
    `${kg === null ? 'Delete' : 'Log'} your weight for ${format(parseISO(date), 'd MMMM')}`,
  getSubject: ({ date }) => `weight:${date}`,
  isCollapsible: true,
  async send({ api, queryClient }, { date, kg, loggedAt }) {
    const savedChange = await (kg === null
      ? api.deleteWeight({ params: { date }, query: { loggedAt } })
      : api.logWeight({ params: { date }, body: { kg, loggedAt } }));
    storeWeightChange(queryClient, savedChange);
  },
};

function storeWeightChange(queryClient: QueryClient, change: WeightChange): void {
  queryClient.setQueryData<ListData<'listWeights'>>(getListKey('listWeights', {}), (list) => {
    if (!list) return list;
    // The entry enters every page. The screen keeps one entry for each date.
    const pages = list.pages.map((page) => ({
      ...page,
      items: applyWeightChanges(page.items, [change]),
    }));
    return { ...list, pages };
  });
  void invalidateEndpoints(queryClient, ['listWeights']);
}
