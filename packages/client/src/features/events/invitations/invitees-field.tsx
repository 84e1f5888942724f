import { formatPeopleCount } from '@turnout/domain/units/count.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/controls/button.tsx';
import { PickerField } from '../../../ui/fields/picker-field.tsx';
import { useFormField } from '../../../ui/form/use-form-field.ts';
import { ConnectionPicker } from './connection-picker.tsx';

/** For an array of user ids. */
export function InviteesField(): ReactElement {
  const { value, onChange, error, ref } = useFormField<string[]>();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);
  return (
    <>
      <PickerField
        ref={ref}
        label="Invite"
        icon={UserPlus}
        placeholder="Choose connections (optional)"
        hint="They're notified once the event is published."
        valueText={value.length > 0 ? formatPeopleCount(value.length) : undefined}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <ConnectionPicker
        isOpen={isOpen}
        onClose={closePicker}
        selectedIds={value}
        onChange={onChange}
        footer={<Button label="Done" onPress={closePicker} />}
      />
    </>
  );
}
