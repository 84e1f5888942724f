import type { DateTimeInputProps } from '@turnout/client/platform/date-time-input.ts';
import { getScaledFont } from '@turnout/client/ui/theme/font-scale.ts';
import { useTheme } from '@turnout/client/ui/theme/theme.ts';
import { radius, sizes, space, typography } from '@turnout/client/ui/theme/tokens.ts';
import { useState, type ChangeEvent, type ReactElement } from 'react';

/** `min` makes a half-typed year such as 0020 invalid, and `max` limits the year to four digits. */
const DATE_RANGE = { min: '1900-01-01', max: '9999-12-31' };

export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  isInvalid = false,
}: DateTimeInputProps): ReactElement {
  const { colors, scheme, fontScale } = useTheme();
  // Without this, React would restore `value` after each keystroke that leaves the input incomplete.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setIncompleteValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      {...(mode === 'date' && DATE_RANGE)}
      type={mode}
      required
      aria-label={label}
      aria-invalid={isInvalid}
      value={incompleteValue ?? value}
      onChange={handleChange}
      onBlur={() => setIncompleteValue(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        minHeight: sizes.control,
        paddingInline: space.md,
        paddingBlock: space.sm,
        border: `1px solid ${isInvalid ? colors.danger : colors.fieldBorder}`,
        borderRadius: radius.control,
        outlineColor: colors.accent,
        appearance: 'none',
        backgroundColor: colors.surface,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: typography.body.fontFamily,
        fontSize: getScaledFont('body', fontScale).fontSize,
      }}
    />
  );
}
