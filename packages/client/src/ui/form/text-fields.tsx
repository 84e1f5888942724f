import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../fields/text-field.tsx';
import { parseNumber } from './parse-number.ts';
import { useFormField } from './use-form-field.ts';

type FormTextFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'error' | 'ref'>;

/** For a `string` value. */
export function FormTextField(props: FormTextFieldProps): ReactElement {
  const field = useFormField<string>();
  return <TextField {...props} {...field} />;
}

interface NumberFieldProps extends FormTextFieldProps {
  format: 'integer' | 'decimal';
}

/** For a `number | null` value: null while the text is blank, and NaN while it is malformed. */
export function NumberField({ format, ...props }: NumberFieldProps): ReactElement {
  return (
    <ParsedNumberField
      inputMode={format === 'integer' ? 'numeric' : 'decimal'}
      {...props}
      parseText={(text) => parseNumber(text, format)}
      formatValue={String}
    />
  );
}

interface ParsedNumberFieldProps extends FormTextFieldProps {
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
}

/** A `NumberField` whose text has its own notation or unit. */
export function ParsedNumberField({
  parseText,
  formatValue,
  ...props
}: ParsedNumberFieldProps): ReactElement {
  const { value, onChange, ...field } = useFormField<number | null>();
  const [typedText, setTypedText] = useState('');
  // Text such as "80," stays as typed for as long as it stands for the form's value.
  const isTypedTextCurrent = Object.is(parseText(typedText), value);
  const valueText = value !== null && Number.isFinite(value) ? formatValue(value) : '';

  return (
    <TextField
      {...props}
      {...field}
      value={isTypedTextCurrent ? typedText : valueText}
      onChange={(text) => {
        setTypedText(text);
        onChange(parseText(text));
      }}
    />
  );
}
