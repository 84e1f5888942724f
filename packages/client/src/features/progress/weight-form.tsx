import {
  createWeightSchema,
  weightDateSchema,
  type WeightEntry,
} from '@turnout/domain/progress/weight.ts';
import { toWeightAmount, WEIGHT_UNITS } from '@turnout/domain/units/weight.ts';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { useMe } from '../../core/session/me.ts';
import { getNow } from '../../platform/clock.ts';
import { Button } from '../../ui/controls/button.tsx';
import { submitForm } from '../../ui/form/submit-form.ts';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { Row } from '../../ui/layout/stack.tsx';
import { changeWeightCommand } from './commands.ts';
import { computeLoggedAt, toWeightDate } from './weights.ts';

const pastDateSchema = weightDateSchema.refine(
  (date) => date <= toWeightDate(getNow()),
  "The date can't be in the future",
);

interface WeightFormProps {
  entries: WeightEntry[];
  /** The entry to correct, or null to log a new one. */
  entry: WeightEntry | null;
  onDone: () => void;
}

export function WeightForm({ entries, entry, onDone }: WeightFormProps): ReactElement {
  const outbox = useOutbox();
  const { units } = useMe();
  const weightSchema = createWeightSchema(units);
  const [defaultValues] = useState(() => ({
    amount: entry && toWeightAmount(entry.kg, units),
    date: entry?.date ?? toWeightDate(getNow()),
  }));

  async function saveChange(date: string, kg: number | null): Promise<void> {
    const replacedEntry = entries.find((other) => other.date === date);
    const loggedAt = computeLoggedAt(getNow(), replacedEntry);
    await outbox.enqueue(changeWeightCommand, { date, kg, loggedAt });
    onDone();
  }

  const form = useAppForm({
    defaultValues,
    ...validateWith(z.object({ amount: weightSchema, date: pastDateSchema })),
    onSubmit: async ({ value: { amount, date } }) => {
      // Saving the rounded amount unchanged would alter the stored kilograms.
      if (amount === defaultValues.amount) onDone();
      else await saveChange(date, weightSchema.parse(amount));
    },
  });
  const deleteAction = useConfirmedAction(
    { title: 'Delete this entry?', confirmLabel: 'Delete', isDestructive: true },
    () => saveChange(defaultValues.date, null),
  );

  return (
    <form.AppForm>
      <form.AppField name="amount">
        {(field) => (
          <field.NumberField
            label="Weight"
            format="decimal"
            unit={WEIGHT_UNITS[units].symbol}
            autoFocus
            selectTextOnFocus
            onSubmitEditing={() => void submitForm(form)}
          />
        )}
      </form.AppField>
      {!entry && (
        <form.AppField name="date">
          {(field) => (
            <field.DateField label="Date" hint="A second entry for a day replaces the first." />
          )}
        </form.AppField>
      )}
      <form.FormError />
      <Row wrap>
        {entry && <Button {...deleteAction} variant="danger" flex />}
        <form.SubmitButton label="Save" flex />
      </Row>
    </form.AppForm>
  );
}
