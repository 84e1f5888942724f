import type { ActivityDetail } from '@turnout/domain/activities/activity.ts';
import { formatElevation } from '@turnout/domain/activities/format.ts';
import { downsamplePoints } from '@turnout/domain/activities/route-points.ts';
import { buildProfile } from '@turnout/domain/activities/sensors.ts';
import { formatDistance } from '@turnout/domain/units/distance.ts';
import { useMemo, type ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { AreaChart } from '../../ui/chart/area-chart.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Stat } from '../../ui/status/stat.tsx';
import { toInterestCategory } from './labels.ts';

const CHART_POINT_COUNT = 300;
/** In metres or in beats a minute. */
const MIN_CHART_RANGE = 40;

/** Elevation and heart rate, each only where the activity has it. */
export function SensorSections({ activity }: { activity: ActivityDetail }): ReactElement {
  const { units } = useMe();
  const { elevationGainM, averageHeartRateBpm, maxHeartRateBpm } = activity;
  return (
    <>
      {elevationGainM !== null && (
        <SensorSection
          title="Elevation"
          activity={activity}
          sensor="elevationM"
          valuesByLabel={{ Gain: elevationGainM }}
          formatValue={(elevationM) => formatElevation(elevationM, units)}
        />
      )}
      {averageHeartRateBpm !== null && maxHeartRateBpm !== null && (
        <SensorSection
          title="Heart rate"
          activity={activity}
          sensor="heartRateBpm"
          valuesByLabel={{ Average: averageHeartRateBpm, Highest: maxHeartRateBpm }}
          formatValue={(bpm) => `${bpm} bpm`}
        />
      )}
    </>
  );
}

interface SensorSectionProps {
  title: string;
  activity: ActivityDetail;
  sensor: 'elevationM' | 'heartRateBpm';
  valuesByLabel: Record<string, number>;
  formatValue: (value: number) => string;
}

function SensorSection({
  title,
  activity: { type, route },
  sensor,
  valuesByLabel,
  formatValue,
}: SensorSectionProps): ReactElement {
  const { units } = useMe();
  const profile = useMemo(
    () => downsamplePoints(buildProfile(route, sensor), CHART_POINT_COUNT),
    [route, sensor],
  );
  return (
    <Section title={title}>
      <Card>
        <Stack gap="lg">
          <Row wrap>
            {Object.entries(valuesByLabel).map(([label, value]) => (
              <Stat key={label} flex label={label} value={formatValue(value)} />
            ))}
          </Row>
          {profile.some(([distanceM]) => distanceM > 0) && (
            <AreaChart
              label={`${title} along the route`}
              points={profile}
              minRangeY={MIN_CHART_RANGE}
              formatX={(distanceM) => formatDistance(distanceM, units)}
              formatY={formatValue}
              activity={toInterestCategory(type)}
            />
          )}
        </Stack>
      </Card>
    </Section>
  );
}
