import type { TimeZoneOption } from '@turnout/domain/events/endpoints.ts';
import { formatTimeZone } from '@turnout/domain/events/event-time.ts';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useApiList } from '../../../core/query/hooks.ts';
import { Button } from '../../../ui/controls/button.tsx';
import { ErrorText } from '../../../ui/fields/error-text.tsx';
import { SearchField } from '../../../ui/fields/search-field.tsx';
import { useFormField } from '../../../ui/form/use-form-field.ts';
import { IconText } from '../../../ui/graphics/icon-text.tsx';
import { ListRow } from '../../../ui/layout/list-row.tsx';
import { Row, Stack } from '../../../ui/layout/stack.tsx';
import { Sheet } from '../../../ui/overlay/sheet.tsx';
import { QueryList } from '../../../ui/query/query-list.tsx';
import { EmptyState } from '../../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../../ui/status/skeleton.tsx';

/** For a value that is an IANA name, or null for the time zone of the place. */
export function TimeZoneField(): ReactElement {
  const { value, onChange, error } = useFormField<string | null>();
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string | null): void {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <Row justify="space-between">
        <IconText icon={Globe}>
          {value ? formatTimeZone(value) : 'Local time at the place'}
        </IconText>
        <Button
          label="Change"
          accessibleName="Change time zone"
          variant="plain"
          size="compact"
          onPress={() => setIsOpen(true)}
        />
      </Row>
      {error ? <ErrorText message={error} /> : null}
      <Sheet
        title="Time zone"
        layout="fixed"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label="Use local time at the place"
            variant="tinted"
            onPress={() => selectTimeZone(null)}
          />
        }
      >
        <TimeZoneList onSelect={selectTimeZone} />
      </Sheet>
    </>
  );
}

function TimeZoneList({ onSelect }: { onSelect: (timeZone: string) => void }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useApiList('listTimeZones', {});

  function isMatch({ id, name }: TimeZoneOption): boolean {
    const searchableText = `${id} ${formatTimeZone(id)} ${name}`.toLowerCase();
    return searchableText.includes(searchText.trim().toLowerCase());
  }

  return (
    <>
      <Stack padding="lg">
        <SearchField
          label="Search time zones"
          autoFocus
          value={searchText}
          onChange={setSearchText}
        />
      </Stack>
      <QueryList
        query={query}
        variant="rows"
        getKey={({ id }) => id}
        transformItems={(timeZones) => timeZones.filter(isMatch)}
        renderItem={({ id, name }) => (
          <ListRow
            title={formatTimeZone(id)}
            subtitle={name}
            hasChevron={false}
            onPress={() => onSelect(id)}
          />
        )}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState icon={Globe} message="No time zone matches" hint="Try a large city nearby." />
        }
      />
    </>
  );
}
