import type { ActivityDetail } from '@turnout/domain/activities/activity.ts';
import type { Measures } from '@turnout/domain/activities/route.ts';
import { computeSplits } from '@turnout/domain/activities/splits.ts';
import { DISTANCE_UNITS } from '@turnout/domain/units/distance.ts';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../core/session/me.ts';
import { Button } from '../../ui/controls/button.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { Row } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useActivityStyle } from '../../ui/theme/activity-style.ts';
import { radius, sizes, space } from '../../ui/theme/tokens.ts';
import { formatRate } from './figures.ts';
import { toInterestCategory } from './labels.ts';

/** A marathon shows in full. */
const INITIAL_ROW_COUNT = 50;

/** One row for each kilometre or mile. A longer bar is a faster split. */
export function SplitsSection({
  activity: { type, route },
}: {
  activity: ActivityDetail;
}): ReactElement | null {
  const { units } = useMe();
  const { solid } = useActivityStyle(toInterestCategory(type));
  const { symbol, lengthM } = DISTANCE_UNITS[units];
  const splits = useMemo(() => computeSplits(route, lengthM), [route, lengthM]);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (splits.length === 0) return null;
  const maxSpeed = Math.max(...splits.map(getSpeed));

  return (
    <Section title="Splits">
      <Card>
        {splits.slice(0, rowCount).map((split, index) => {
          const endMark = `${Number((index + split.distanceM / lengthM).toFixed(2))} ${symbol}`;
          const rate = formatRate(type, split, units);
          return (
            <Row key={index} accessible role="group" aria-label={`Split to ${endMark}: ${rate}`}>
              <Text variant="detail" color="muted" style={styles.figure}>
                {endMark}
              </Text>
              <Row flex>
                <View
                  style={[
                    styles.bar,
                    { backgroundColor: solid, width: `${(100 * getSpeed(split)) / maxSpeed}%` },
                  ]}
                />
              </Row>
              <Text variant="detailStrong" align="right" style={styles.figure}>
                {rate}
              </Text>
            </Row>
          );
        })}
        {rowCount < splits.length && (
          <Button
            label={`Show all ${splits.length} splits`}
            variant="plain"
            onPress={() => setRowCount(Infinity)}
          />
        )}
      </Card>
    </Section>
  );
}

function getSpeed({ distanceM, durationSec }: Measures): number {
  return distanceM / durationSec;
}

const styles = StyleSheet.create({
  figure: { minWidth: sizes.largeControl, fontVariant: ['tabular-nums'] },
  bar: { height: space.md, borderRadius: radius.full },
});
