import { buildActivityView } from '@turnout/domain/activities/activity.ts';
import { getRecordedSec, type Recording } from '@turnout/domain/activities/recording.ts';
import { downsamplePoints } from '@turnout/domain/activities/route-points.ts';
import { MAX_ROUTE_POINT_COUNT } from '@turnout/domain/activities/route.ts';
import type { Outbox } from '../../core/outbox/outbox.ts';
import { createActivityCommand } from '../activities/commands.ts';
import type { Recorder } from './recorder.ts';

/** Puts the recording in the outbox without waiting for the server. Discard it only afterwards. */
export async function enqueueRecording(
  outbox: Outbox,
  recorder: Recorder,
  recording: Recording,
  notes: string,
): Promise<void> {
  const nowMs = recorder.getNowMs();
  const route = downsamplePoints(recorder.listFixes(), MAX_ROUTE_POINT_COUNT);
  const activity = buildActivityView(recording.id, {
    type: recording.type,
    startedAt: new Date(recording.intervals[0]?.startMs ?? nowMs).toISOString(),
    durationSec: Math.max(1, getRecordedSec(recording, nowMs)),
    manual: false,
    notes,
    route,
  });
  await outbox.enqueue(createActivityCommand, { activity, route });
}
