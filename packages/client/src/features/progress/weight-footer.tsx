import { WEIGHT_UNITS } from '@turnout/domain/units/weight.ts';
import type { Units } from '@turnout/domain/users/user.ts';
import { useState, type ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { Button } from '../../ui/button.tsx';
import type { Option } from '../../ui/option.ts';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Row } from '../../ui/stack.tsx';
import { useSaveSetting } from '../profile/use-save-setting.ts';
import { useWeights } from './use-weights.ts';
import { WeightForm } from './weight-form.tsx';

const UNIT_OPTIONS: Option<Units>[] = [
  { value: 'metric', label: WEIGHT_UNITS.metric.symbol },
  { value: 'imperial', label: WEIGHT_UNITS.imperial.symbol },
];

export function WeightFooter(): ReactElement {
  const me = useMe();
  const saveSetting = useSaveSetting();
  const { entries } = useWeights();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const closeForm = (): void => setIsFormOpen(false);
  return (
    <Row wrap gap="md" align="stretch">
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={me.units}
        onChange={(units) => saveSetting({ units })}
      />
      <Button label="Log weight" flex onPress={() => setIsFormOpen(true)} />
      <Sheet title="Log weight" isOpen={isFormOpen} onClose={closeForm}>
        <WeightForm entries={entries} entry={null} onDone={closeForm} />
      </Sheet>
    </Row>
  );
}
