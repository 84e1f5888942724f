import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ChipRow } from '../../ui/controls/chip-row.tsx';
import { Chip } from '../../ui/controls/chip.tsx';
import { FilterChip } from '../../ui/controls/filter-chip.tsx';
import type { Option } from '../../ui/controls/option.ts';
import { ActivityChip, DistanceChip } from '../filters/chips.tsx';
import type { DateChoice } from './date-range.ts';
import type { FilterChoices } from './filter-choices.ts';

const DATE_OPTIONS: Option<DateChoice | null>[] = [
  { value: null, label: 'Any date' },
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'weekend', label: 'This weekend' },
  { value: 'this-week', label: 'This week' },
  { value: 'next-week', label: 'Next week' },
];

interface FilterChipsProps {
  choices: FilterChoices;
  onChange: (choices: FilterChoices) => void;
}

export function FilterChips({ choices, onChange }: FilterChipsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ChipRow label="Filters" layout="scroll">
      <Chip
        label="Search"
        accessibleName="Search events"
        trailingIcon={Search}
        onPress={() => navigation.navigate('EventSearch')}
      />
      <ActivityChip
        value={choices.activity}
        onChange={(activity) => onChange({ ...choices, activity })}
      />
      <FilterChip
        label="Date"
        options={DATE_OPTIONS}
        value={choices.date}
        onChange={(date) => onChange({ ...choices, date })}
      />
      <DistanceChip
        value={choices.distanceKm}
        onChange={(distanceKm) => onChange({ ...choices, distanceKm })}
      />
    </ChipRow>
  );
}
