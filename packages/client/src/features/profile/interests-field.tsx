import { ACTIVITY_LABELS, type Activity } from '@turnout/domain/interests/activity.ts';
import type { Interest } from '@turnout/domain/interests/interest.ts';
import type { Skill } from '@turnout/domain/interests/skill.ts';
import type { ReactElement } from 'react';
import { MultiChoiceChips } from '../../ui/controls/chip-row.tsx';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { FieldFrame } from '../../ui/fields/field-frame.tsx';
import { useFormField } from '../../ui/form/use-form-field.ts';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { ACTIVITY_OPTIONS } from '../../ui/theme/activity-style.ts';
import { SKILL_OPTIONS } from './options.ts';

/** For an `Interest[]` value. */
export function InterestsField(): ReactElement {
  const { value: interests, onChange, ...frameProps } = useFormField<Interest[]>();

  function getSkill(activity: Activity): Skill {
    return interests.find((interest) => interest.activity === activity)?.skill ?? 'beginner';
  }

  function setActivities(activities: Activity[]): void {
    onChange(activities.map((activity) => ({ activity, skill: getSkill(activity) })));
  }

  function setSkill(activity: Activity, skill: Skill): void {
    onChange(interests.map((other) => (other.activity === activity ? { activity, skill } : other)));
  }

  return (
    <Stack gap="md">
      <FieldFrame {...frameProps} label="Activities">
        <MultiChoiceChips
          label="Activities"
          options={ACTIVITY_OPTIONS}
          values={interests.map(({ activity }) => activity)}
          onChange={setActivities}
        />
      </FieldFrame>
      {interests.map(({ activity, skill }) => (
        <Card key={activity}>
          <Row gap="md">
            <ActivityIcon activity={activity} size="small" />
            <Text variant="cardTitle">{ACTIVITY_LABELS[activity]}</Text>
          </Row>
          <SegmentedControl
            label={`${ACTIVITY_LABELS[activity]} level`}
            options={SKILL_OPTIONS}
            value={skill}
            onChange={(newSkill) => setSkill(activity, newSkill)}
          />
        </Card>
      ))}
    </Stack>
  );
}
