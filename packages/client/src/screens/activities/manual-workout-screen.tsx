import { buildActivityView, type ActivityFields } from '@turnout/domain/activities/activity.ts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { useSession } from '../../core/session/context.ts';
import { ActivityEditor } from '../../features/activities/activity-editor.tsx';
import { createActivityCommand } from '../../features/activities/commands.ts';
import { getNow } from '../../platform/clock.ts';

export function ManualWorkoutScreen({ navigation }: ScreenProps<'ManualWorkout'>): ReactElement {
  const { outbox, createId } = useSession();
  const [activityId] = useState(createId);
  const [startedAt] = useState(() => getNow().toISOString());

  async function saveWorkout(fields: ActivityFields): Promise<void> {
    const activity = buildActivityView(activityId, { ...fields, manual: true });
    await outbox.submit(createActivityCommand, { activity, route: [] });
    navigation.replace('ActivityDetail', { activityId });
  }

  return (
    <ActivityEditor
      title="Manual workout"
      initialFields={{ type: 'run', startedAt, durationSec: 0, distanceM: 0, notes: '' }}
      onSave={saveWorkout}
    />
  );
}
