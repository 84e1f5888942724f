import { MAX_SEARCH_LENGTH, type PeopleFilters } from '@turnout/domain/people/person.ts';
import { union } from 'es-toolkit/array/union';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { Button } from '../../ui/controls/button.tsx';
import { ChipRow } from '../../ui/controls/chip-row.tsx';
import { Chip } from '../../ui/controls/chip.tsx';
import { FilterChip } from '../../ui/controls/filter-chip.tsx';
import { SearchField } from '../../ui/fields/search-field.tsx';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { ActivityChip } from '../filters/chips.tsx';
import { SKILL_OPTIONS, SUGGESTED_GOALS } from '../profile/options.ts';

interface PeopleFilterChipsProps {
  filters: PeopleFilters;
  onChange: (filters: PeopleFilters) => void;
}

export function PeopleFilterChips({ filters, onChange }: PeopleFilterChipsProps): ReactElement {
  const goals = union(useMe().goals, SUGGESTED_GOALS);
  const goalOptions = goals.map((goal) => ({ value: goal, label: goal }));
  return (
    <ChipRow label="Filters" layout="scroll">
      <ActivityChip
        value={filters.activity ?? null}
        onChange={(activity) => onChange({ ...filters, activity: activity ?? undefined })}
      />
      <FilterChip
        label="Level"
        options={[{ value: null, label: 'Any level' }, ...SKILL_OPTIONS]}
        value={filters.skill ?? null}
        onChange={(skill) => onChange({ ...filters, skill: skill ?? undefined })}
      />
      <FilterChip
        label="Goal"
        options={[{ value: null, label: 'Any goal' }, ...goalOptions]}
        value={filters.goal ?? null}
        onChange={(goal) => onChange({ ...filters, goal: goal ?? undefined })}
      />
      <AreaChip area={filters.area ?? ''} onChange={(area) => onChange({ ...filters, area })} />
    </ChipRow>
  );
}

function AreaChip({
  area,
  onChange,
}: {
  area: string;
  onChange: (area: string) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const hasArea = area.trim() !== '';
  const label = hasArea ? area.trim() : 'Any area';
  return (
    <>
      <Chip
        label={label}
        accessibleName={`Area: ${label}`}
        trailingIcon={ChevronDown}
        isSelected={hasArea}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Area"
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button label="Show people" onPress={closeSheet} />}
      >
        <SearchField
          label="Town or neighbourhood"
          autoFocus
          maxLength={MAX_SEARCH_LENGTH}
          value={area}
          onChange={onChange}
          onSubmitEditing={closeSheet}
        />
      </Sheet>
    </>
  );
}
