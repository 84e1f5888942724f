import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceChips, MultiChoiceChips } from '../controls/chip-row.tsx';
import type { Option, OptionValue } from '../controls/option.ts';
import { SegmentedControl } from '../controls/segmented-control.tsx';
import { SwitchRow } from '../controls/switch-row.tsx';
import { ErrorText } from '../fields/error-text.tsx';
import { FieldFrame, type FieldLabelProps } from '../fields/field-frame.tsx';
import { useFormField } from './use-form-field.ts';

interface OptionsFieldProps extends FieldLabelProps {
  options: readonly Option<OptionValue>[];
}

interface ChoiceFieldProps extends OptionsFieldProps {
  variant?: 'chips' | 'segmented';
}

/** For a value that is one option's value, or null before the user chooses. */
export function ChoiceField({
  label,
  hint,
  options,
  variant = 'chips',
}: ChoiceFieldProps): ReactElement {
  const { value, onChange, ...frameProps } = useFormField<OptionValue>();
  const Control = variant === 'chips' ? ChoiceChips : SegmentedControl;
  return (
    <FieldFrame {...frameProps} label={label} hint={hint}>
      <Control label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

/** For a value that is an array of option values. */
export function MultiChoiceField({ label, hint, options }: OptionsFieldProps): ReactElement {
  const { value, onChange, ...frameProps } = useFormField<OptionValue[]>();
  return (
    <FieldFrame {...frameProps} label={label} hint={hint}>
      <MultiChoiceChips label={label} options={options} values={value} onChange={onChange} />
    </FieldFrame>
  );
}

/** For a `boolean` value. */
export function SwitchField(props: FieldLabelProps): ReactElement {
  const { value, onChange, error, ref } = useFormField<boolean>();
  return (
    <View ref={ref} tabIndex={-1} collapsable={false}>
      <SwitchRow {...props} value={value} onChange={onChange} />
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}
