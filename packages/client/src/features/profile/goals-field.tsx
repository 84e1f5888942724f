import { goalSchema } from '@turnout/domain/users/user.ts';
import { union } from 'es-toolkit/array/union';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../ui/controls/button.tsx';
import { MultiChoiceChips } from '../../ui/controls/chip-row.tsx';
import { FieldFrame } from '../../ui/fields/field-frame.tsx';
import { submitForm } from '../../ui/form/submit-form.ts';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { useFormField } from '../../ui/form/use-form-field.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { Row } from '../../ui/layout/stack.tsx';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { SUGGESTED_GOALS } from './options.ts';

const goalFormSchema = z.object({ goal: goalSchema });

/** For a `string[]` value. */
export function GoalsField(): ReactElement {
  const { value: goals, onChange, ...frameProps } = useFormField<string[]>();
  // A custom goal stays on offer after it is deselected, so that a stray tap loses no text.
  const [offeredGoals, setOfferedGoals] = useState(() => union(SUGGESTED_GOALS, goals));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addGoal(text: string): void {
    const goal = offeredGoals.find((other) => other.toLowerCase() === text.toLowerCase()) ?? text;
    setOfferedGoals(union(offeredGoals, [goal]));
    onChange(union(goals, [goal]));
    setIsSheetOpen(false);
  }

  return (
    <>
      <FieldFrame
        {...frameProps}
        label="Goals"
        hint="Anyone on Turnout can see these on your profile."
      >
        <MultiChoiceChips
          label="Goals"
          options={offeredGoals.map((goal) => ({ value: goal, label: goal }))}
          values={goals}
          onChange={onChange}
        />
        <Row>
          <Button
            label="Add your own"
            icon={Plus}
            variant="tinted"
            size="compact"
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      </FieldFrame>
      <Sheet title="Add a goal" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <GoalForm onSubmit={addGoal} />
      </Sheet>
    </>
  );
}

function GoalForm({ onSubmit }: { onSubmit: (goal: string) => void }): ReactElement {
  const form = useAppForm({
    defaultValues: { goal: '' },
    ...validateWith(goalFormSchema),
    onSubmit: ({ value }) => onSubmit(goalSchema.parse(value.goal)),
  });
  return (
    <form.AppForm>
      <form.AppField name="goal">
        {(field) => (
          <field.TextField
            label="Your goal"
            placeholder="Run my first 10K"
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={() => void submitForm(form)}
          />
        )}
      </form.AppField>
      <form.FormError />
      <form.SubmitButton label="Add goal" />
    </form.AppForm>
  );
}
