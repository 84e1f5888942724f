import {
  formatActivityDistance,
  formatDuration,
  formatPace,
  formatSpeed,
} from '@turnout/domain/activities/format.ts';
import type { MovementType } from '@turnout/domain/activities/movement-type.ts';
import type { Measures } from '@turnout/domain/activities/route.ts';
import type { ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Stat } from '../../ui/status/stat.tsx';

const NO_VALUE = '–';

/** The distance, large enough to read at arm's length, above the time, the pace and a ride's speed. */
export function ActivityFigures({
  type,
  ...measures
}: Measures & { type: MovementType }): ReactElement {
  const { units } = useMe();
  const statProps = { size: type === 'ride' ? 'regular' : 'large', align: 'center' } as const;
  return (
    <Stack gap="lg">
      <Stat
        label="Distance"
        value={formatActivityDistance(measures.distanceM, units)}
        size="huge"
        align="center"
      />
      <Row wrap justify="space-around" align="flex-start">
        <Stat {...statProps} label="Time" value={formatDuration(measures.durationSec)} />
        <Stat {...statProps} label="Pace" value={formatPace(measures, units) ?? NO_VALUE} />
        {type === 'ride' && (
          <Stat {...statProps} label="Speed" value={formatSpeed(measures, units) ?? NO_VALUE} />
        )}
      </Row>
    </Stack>
  );
}
