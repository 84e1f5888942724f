import { xor } from 'es-toolkit/array/xor';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CheckboxRow } from '../../../ui/controls/checkbox-row.tsx';
import { SearchField } from '../../../ui/fields/search-field.tsx';
import { Stack } from '../../../ui/layout/stack.tsx';
import { Sheet } from '../../../ui/overlay/sheet.tsx';
import { QueryList } from '../../../ui/query/query-list.tsx';
import { EmptyState } from '../../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../../ui/status/skeleton.tsx';
import { space } from '../../../ui/theme/tokens.ts';
import { useConnectionSearch } from '../../users/use-connection-search.ts';
import { UserAvatar } from '../../users/user-avatar.tsx';

interface ConnectionListProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Marks the connections who are already on the event's register. */
  getRowState?: (userId: string) => { hint?: string; isDisabled?: boolean };
  /** Scrolls with the list, above the first connection. */
  header?: ReactNode;
}

interface ConnectionPickerProps extends ConnectionListProps {
  isOpen: boolean;
  onClose: () => void;
  footer: ReactNode;
}

export function ConnectionPicker({
  isOpen,
  onClose,
  footer,
  ...listProps
}: ConnectionPickerProps): ReactElement {
  return (
    <Sheet
      title="Invite connections"
      layout="fixed"
      isOpen={isOpen}
      onClose={onClose}
      footer={footer}
    >
      <ConnectionList {...listProps} />
    </Sheet>
  );
}

function ConnectionList({
  selectedIds,
  onChange,
  getRowState,
  header,
}: ConnectionListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const q = searchText.trim();
  const query = useConnectionSearch(q);

  return (
    <>
      <Stack style={{ paddingHorizontal: space.lg, paddingTop: space.xs }}>
        <SearchField label="Search connections" value={searchText} onChange={setSearchText} />
      </Stack>
      <QueryList
        query={query}
        variant="rows"
        header={header}
        getKey={(person) => person.id}
        renderItem={(person) => (
          <CheckboxRow
            {...getRowState?.(person.id)}
            label={person.displayName}
            leading={<UserAvatar user={person} />}
            value={selectedIds.includes(person.id)}
            onChange={() => onChange(xor(selectedIds, [person.id]))}
          />
        )}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon={Users}
            message={q ? 'No connection has that name' : 'You have no connections yet'}
            hint="Connect with someone from People on your Profile, and then invite them."
          />
        }
      />
    </>
  );
}
