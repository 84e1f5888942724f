import type { Activity } from '@turnout/domain/interests/activity.ts';

export type OptionValue = string | number | null;

/** One choice in a set of chips or a segmented control. */
export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** Gives a chip this activity's icon and hue. */
  activity?: Activity;
}

export interface SingleChoiceProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}
