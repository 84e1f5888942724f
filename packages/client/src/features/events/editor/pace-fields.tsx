import { useSelector } from '@tanstack/react-form';
import { getPaceNotation } from '@turnout/domain/pace/notation.ts';
import { getPacedType, type PacedType } from '@turnout/domain/pace/pace.ts';
import { DISTANCE_UNITS } from '@turnout/domain/units/distance.ts';
import type { Units } from '@turnout/domain/users/user.ts';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useMe } from '../../../core/session/me.ts';
import { Button } from '../../../ui/controls/button.tsx';
import { parseNumber } from '../../../ui/form/parse-number.ts';
import { ParsedNumberField } from '../../../ui/form/text-fields.tsx';
import { withForm } from '../../../ui/form/use-app-form.ts';
import { Row, Stack } from '../../../ui/layout/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { eventFormOptions } from './form-options.ts';

/** A range reads from its lower number, which is the fast end of a pace and the slow end of a speed. */
const RANGE_FIELD_NAMES = {
  Pace: ['fastPaceSecPerKm', 'slowPaceSecPerKm'],
  Speed: ['slowPaceSecPerKm', 'fastPaceSecPerKm'],
} as const;

const EXAMPLE_RANGES: Record<PacedType, Record<Units, string>> = {
  run: { metric: '6:30 to 7:00', imperial: '10:30 to 11:00' },
  walk: { metric: '12:00 to 15:00', imperial: '20:00 to 24:00' },
  ride: { metric: '22 to 25', imperial: '14 to 16' },
};

/** Behind a button until it has a value, and absent for an activity that has no pace. */
export const PaceFields = withForm({
  ...eventFormOptions,
  render: function Render({ form }) {
    const { units } = useMe();
    const type = useSelector(form.store, ({ values }) => getPacedType(values.activity));
    const [isExpanded, setIsExpanded] = useState(() => {
      const { plannedDistanceM, fastPaceSecPerKm } = form.state.values;
      return plannedDistanceM !== null || fastPaceSecPerKm !== null;
    });
    if (!type) return null;
    if (!isExpanded) {
      return (
        <Row>
          <Button
            label="Add distance and pace"
            icon={Gauge}
            variant="tinted"
            size="compact"
            onPress={() => setIsExpanded(true)}
          />
        </Row>
      );
    }

    const { symbol, lengthM } = DISTANCE_UNITS[units];
    const notation = getPaceNotation(type, units);
    function parseDistanceM(text: string): number | null {
      const distance = parseNumber(text, 'decimal');
      return distance === null ? null : distance * lengthM;
    }

    return (
      <>
        <form.AppField name="plannedDistanceM">
          {() => (
            <ParsedNumberField
              label="Distance (optional)"
              inputMode="decimal"
              unit={symbol}
              parseText={parseDistanceM}
              formatValue={(distanceM) => String(Number((distanceM / lengthM).toFixed(2)))}
            />
          )}
        </form.AppField>
        <Stack gap="xs">
          <Row align="flex-start">
            {RANGE_FIELD_NAMES[notation.label].map((name, index) => (
              <Stack key={name} flex>
                <form.AppField name={name}>
                  {() => (
                    <ParsedNumberField
                      {...notation}
                      label={`${notation.label} ${index === 0 ? 'from' : 'to'}`}
                      // The decimal keypad has no colon.
                      keyboardType={type === 'ride' ? 'decimal-pad' : 'numbers-and-punctuation'}
                    />
                  )}
                </form.AppField>
              </Stack>
            ))}
          </Row>
          <Text variant="detail" color="muted">
            Such as {EXAMPLE_RANGES[type][units]}. It helps people see whether they can keep up.
          </Text>
        </Stack>
      </>
    );
  },
});
