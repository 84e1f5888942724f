import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../platform/context.ts';
import { FieldFrame, type FieldLabelProps } from '../fields/field-frame.tsx';
import { Row } from '../layout/stack.tsx';
import { useIsLargeText } from '../theme/font-scale.ts';
import { useFormField } from './use-form-field.ts';

/** For a `yyyy-MM-dd` value. */
export function DateField({ label, hint }: FieldLabelProps): ReactElement {
  const { DateTimeInput } = usePlatform();
  const { value, onChange, error, ref } = useFormField<string>();
  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={error}>
      <DateTimeInput
        label={label}
        mode="date"
        value={value}
        onChange={onChange}
        isInvalid={Boolean(error)}
      />
    </FieldFrame>
  );
}

/** For a `yyyy-MM-ddTHH:mm` value. The inputs are named "<label> date" and "<label> time". */
export function DateTimeField({ label, hint }: FieldLabelProps): ReactElement {
  const { DateTimeInput } = usePlatform();
  const { value, onChange, error, ref } = useFormField<string>();
  const minWidth = useIsLargeText() ? '100%' : 0;
  const [date = '', time = ''] = value.split('T');
  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={error}>
      <Row wrap>
        <View style={{ flex: 8, minWidth }}>
          <DateTimeInput
            label={`${label} date`}
            mode="date"
            value={date}
            onChange={(nextDate) => onChange(`${nextDate}T${time}`)}
            isInvalid={Boolean(error)}
          />
        </View>
        <View style={{ flex: 7, minWidth }}>
          <DateTimeInput
            label={`${label} time`}
            mode="time"
            value={time}
            onChange={(nextTime) => onChange(`${date}T${nextTime}`)}
            isInvalid={Boolean(error)}
          />
        </View>
      </Row>
    </FieldFrame>
  );
}
