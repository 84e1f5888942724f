import type { ActivityDetail } from '@turnout/domain/activities/activity.ts';
import { formatDuration } from '@turnout/domain/activities/format.ts';
import { toRouteLines, trimRoute } from '@turnout/domain/activities/route-points.ts';
import { computeTrimmedFigures } from '@turnout/domain/activities/trim.ts';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { useMe } from '../../core/session/me.ts';
import { Button } from '../../ui/controls/button.tsx';
import { Slider } from '../../ui/controls/slider.tsx';
import { RouteSketch } from '../../ui/graphics/route-sketch.tsx';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { useGoBack } from '../../ui/hooks/use-go-back.ts';
import { Card } from '../../ui/layout/card.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Stat } from '../../ui/status/stat.tsx';
import { trimActivityCommand } from './commands.ts';
import { listCompactFigures } from './figures.ts';
import { toInterestCategory } from './labels.ts';

const SKETCH_POINT_COUNT = 600;

interface TrimEditorProps {
  header: ReactElement;
  activity: ActivityDetail;
  /** The distinct times of the route's points, in rising order. There are at least three. */
  timesMs: number[];
}

/** The sliders move by point, so hours of standing still in a recording are a single step. */
export function TrimEditor({ header, activity, timesMs }: TrimEditorProps): ReactElement {
  const outbox = useOutbox();
  const goBack = useGoBack();
  const lastIndex = timesMs.length - 1;
  const [startIndex, setStartIndex] = useState(0);
  const [endIndex, setEndIndex] = useState(lastIndex);
  const getTimeMs = (index: number): number => timesMs[index] ?? 0;
  const range = { startMs: getTimeMs(startIndex), endMs: getTimeMs(endIndex) };

  function moveStart(index: number): void {
    const newIndex = Math.min(index, lastIndex - 1);
    setStartIndex(newIndex);
    setEndIndex((oldIndex) => Math.max(oldIndex, newIndex + 1));
  }

  function moveEnd(index: number): void {
    const newIndex = Math.max(index, 1);
    setEndIndex(newIndex);
    setStartIndex((oldIndex) => Math.min(oldIndex, newIndex - 1));
  }

  const saveAction = useConfirmedAction(
    {
      title: 'Trim this activity?',
      message: "The parts you cut are deleted. This can't be undone.",
      confirmLabel: 'Trim',
      isDestructive: true,
    },
    async () => {
      const { route, ...view } = activity;
      const changes = computeTrimmedFigures(view, route, trimRoute(route, range));
      await outbox.submit(trimActivityCommand, { activity: view, range, changes });
      goBack();
    },
  );

  const isUnchanged = startIndex === 0 && endIndex === lastIndex;
  return (
    <Screen
      header={header}
      footer={<Button {...saveAction} label="Save" isDisabled={isUnchanged} />}
    >
      <TrimPreview activity={activity} {...range} />
      <Stack gap="md">
        <Slider
          label="Start"
          value={startIndex}
          max={lastIndex}
          valueText={describeCut(range.startMs - getTimeMs(0))}
          onChange={moveStart}
        />
        <Slider
          label="End"
          value={endIndex}
          max={lastIndex}
          valueText={describeCut(getTimeMs(lastIndex) - range.endMs)}
          onChange={moveEnd}
        />
      </Stack>
    </Screen>
  );
}

function describeCut(durationMs: number): string {
  return durationMs === 0 ? 'Nothing cut' : `${formatDuration(durationMs / 1000)} cut`;
}

function TrimPreview({
  activity,
  ...range
}: {
  activity: ActivityDetail;
  startMs: number;
  endMs: number;
}): ReactElement {
  const { units } = useMe();
  const { type, route } = activity;
  // Measuring a long route is slower than a slider moves.
  const startMs = useDeferredValue(range.startMs);
  const endMs = useDeferredValue(range.endMs);
  const wholeLines = useMemo(() => toRouteLines(route, SKETCH_POINT_COUNT), [route]);
  const { keptLines, figures } = useMemo(() => {
    const keptRoute = trimRoute(route, { startMs, endMs });
    return {
      keptLines: toRouteLines(keptRoute, SKETCH_POINT_COUNT),
      figures: computeTrimmedFigures(activity, route, keptRoute),
    };
  }, [activity, route, startMs, endMs]);

  return (
    <Card>
      <Stack gap="lg">
        {wholeLines.length > 0 && (
          <RouteSketch
            lines={keptLines}
            fadedLines={wholeLines}
            activity={toInterestCategory(type)}
            size="wide"
          />
        )}
        <Row wrap justify="space-around">
          {listCompactFigures({ ...figures, type }, units).map((figure) => (
            <Stat key={figure.label} {...figure} align="center" />
          ))}
        </Row>
      </Stack>
    </Card>
  );
}
