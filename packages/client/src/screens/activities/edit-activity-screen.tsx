import type { ActivityDetail, ActivityFields } from '@turnout/domain/activities/activity.ts';
import type { ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { useMe } from '../../core/session/me.ts';
import { ActivityEditor } from '../../features/activities/activity-editor.tsx';
import { updateActivityCommand } from '../../features/activities/commands.ts';
import { getActivityChanges } from '../../features/activities/form-values.ts';
import { useActivity } from '../../features/activities/use-activity.ts';
import { useGoBack } from '../../ui/hooks/use-go-back.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { QueryView } from '../../ui/query/query-view.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';

const TITLE = 'Edit activity';

export function EditActivityScreen({ route }: ScreenProps<'EditActivity'>): ReactElement {
  const query = useActivity(route.params.activityId);
  const activity = getVisibleData(query);
  if (activity) return <LoadedEditor activity={activity} />;
  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function LoadedEditor({
  activity: { route, ...activity },
}: {
  activity: ActivityDetail;
}): ReactElement {
  const { units } = useMe();
  const outbox = useOutbox();
  const goBack = useGoBack();

  async function saveChanges(fields: ActivityFields): Promise<void> {
    const changes = getActivityChanges(activity, fields, units);
    if (Object.keys(changes).length > 0)
      await outbox.submit(updateActivityCommand, { activity, changes });
    goBack();
  }

  return <ActivityEditor title={TITLE} initialFields={activity} onSave={saveChanges} />;
}
