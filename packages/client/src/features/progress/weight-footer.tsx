import { WEIGHT_UNITS } from '@turnout/domain/units/weight.ts';
import type { Units } from '@turnout/domain/users/user.ts';
import { useState, type ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { Button } from '../../ui/controls/button.tsx';
import type { Option } from '../../ui/controls/option.ts';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { Row } from '../../ui/layout/stack.tsx';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { useSaveSetting } from '../profile/use-save-setting.ts';
import { useWeights } from './use-weights.ts';
import { WeightForm } from './weight-form.tsx';

const UNIT_OPTIONS: Option<Units>[] = [
  { value: 'metric', label: WEIGHT_UNITS.metric.symbol },
  { value: 'imperial', label: WEIGHT_UNITS.imperial.symbol },
];

/** One setting covers weights and distances, and this control names only the first. */
const UNITS_CHANGED_MESSAGES: Record<Units, string> = {
  metric: 'Now using kilograms and kilometres',
  imperial: 'Now using pounds and miles',
};

export function WeightFooter(): ReactElement {
  const me = useMe();
  const saveSetting = useSaveSetting();
  const showToast = useToast();
  const { entries } = useWeights();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const closeForm = (): void => setIsFormOpen(false);

  function changeUnits(units: Units): void {
    saveSetting({ units });
    showToast(UNITS_CHANGED_MESSAGES[units]);
  }

  return (
    <Row wrap gap="md" align="stretch">
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={me.units}
        onChange={changeUnits}
      />
      <Button label="Log weight" flex onPress={() => setIsFormOpen(true)} />
      <Sheet title="Log weight" isOpen={isFormOpen} onClose={closeForm}>
        <WeightForm entries={entries} entry={null} onDone={closeForm} />
      </Sheet>
    </Row>
  );
}
