import type { SharedActivityView } from '@turnout/domain/activities/activity.ts';
import { MOVEMENT_LABELS } from '@turnout/domain/activities/movement-type.ts';
import { useState, type ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { Touchable } from '../../ui/controls/touchable.tsx';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { RouteSketch } from '../../ui/graphics/route-sketch.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Stat } from '../../ui/status/stat.tsx';
import { Text } from '../../ui/text.tsx';
import { listCompactFigures } from './figures.ts';
import { toInterestCategory } from './labels.ts';
import { RouteMapSheet } from './route-map.tsx';

/** An activity as others see it, for use inside a `Card`. */
export function SharedActivity({ activity }: { activity: SharedActivityView }): ReactElement {
  const { units } = useMe();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { type, lines, isPartial } = activity;
  const category = toInterestCategory(type);

  return (
    <Stack gap="md">
      <Row gap="md">
        <ActivityIcon activity={category} size="small" />
        <Stack flex>
          <Text variant="bodyStrong">{type === 'other' ? 'Workout' : MOVEMENT_LABELS[type]}</Text>
          {isPartial && (
            <Text variant="caption" color="muted">
              Figures cover the shared part of the route
            </Text>
          )}
        </Stack>
      </Row>
      <Row wrap gap="lg" justify="space-between">
        {listCompactFigures(activity, units).map((figure) => (
          <Stat key={figure.label} {...figure} />
        ))}
      </Row>
      {lines.length > 0 && (
        <>
          <Touchable label="Open the route on a map" onPress={() => setIsMapOpen(true)}>
            <RouteSketch lines={lines} activity={category} size="wide" />
          </Touchable>
          <RouteMapSheet
            lines={lines}
            type={type}
            isOpen={isMapOpen}
            onClose={() => setIsMapOpen(false)}
          />
        </>
      )}
    </Stack>
  );
}
