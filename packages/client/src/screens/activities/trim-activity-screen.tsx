import { uniq } from 'es-toolkit/array/uniq';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { TrimEditor } from '../../features/activities/trim-editor.tsx';
import { useActivity } from '../../features/activities/use-activity.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { QueryView } from '../../ui/query/query-view.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';

export function TrimActivityScreen({ route }: ScreenProps<'TrimActivity'>): ReactElement {
  const query = useActivity(route.params.activityId);
  const activity = getVisibleData(query);
  const points = activity?.route;
  const timesMs = useMemo(
    () => uniq(points?.flatMap(({ t }) => t ?? []) ?? []).sort((a, b) => a - b),
    [points],
  );
  const header = <ScreenHeader title="Trim activity" />;

  if (activity && timesMs.length > 2) {
    return (
      <TrimEditor key={timesMs.length} header={header} activity={activity} timesMs={timesMs} />
    );
  }
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() =>
          query.isFetching ? (
            <DetailSkeleton />
          ) : (
            <EmptyState icon={Scissors} message="There's no route here to trim" />
          )
        }
      </QueryView>
    </Screen>
  );
}
