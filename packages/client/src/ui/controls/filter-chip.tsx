import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Sheet } from '../overlay/sheet.tsx';
import { ChoiceChips } from './chip-row.tsx';
import { Chip } from './chip.tsx';
import type { OptionValue, SingleChoiceProps } from './option.ts';

/** A chip that opens its options in a sheet. The option whose value is null means "no filter". */
export function FilterChip<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        accessibleName={selectedOption ? `${label}: ${selectedOption.label}` : label}
        activity={selectedOption?.activity}
        trailingIcon={ChevronDown}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChoiceChips label={label} options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  );
}
