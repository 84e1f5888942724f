import type { WeightEntry } from '@turnout/domain/progress/weight.ts';
import { formatWeight } from '@turnout/domain/units/weight.ts';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactElement } from 'react';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useMe } from '../../core/session/me.ts';
import { useNow } from '../../ui/hooks/use-now.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { WellnessNotice } from '../activities/wellness-notice.tsx';
import { EntryStatus } from '../sync/entry-status.tsx';
import { changeWeightCommand } from './commands.ts';
import { useWeights } from './use-weights.ts';
import { WeightCard } from './weight-card.tsx';
import { WeightForm } from './weight-form.tsx';
import { formatWeightDate } from './weights.ts';

export function WeightTab(): ReactElement {
  const now = useNow();
  const { query, entries } = useWeights();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [editedEntry, setEditedEntry] = useState<WeightEntry | null>(null);
  const closeForm = (): void => setIsFormOpen(false);

  function openForm(entry: WeightEntry | null): void {
    setEditedEntry(entry);
    setIsFormOpen(true);
  }

  return (
    <>
      <QueryList
        query={query}
        variant="rows"
        header={
          <>
            <WeightCard entries={entries} />
            <WellnessNotice />
          </>
        }
        getKey={(entry) => entry.date}
        transformItems={() => entries}
        renderItem={(entry) => (
          <WeightRow entry={entry} now={now} onPress={() => openForm(entry)} />
        )}
        skeleton={<DetailSkeleton />}
        empty={
          <EmptyState
            icon={ChartLine}
            message="Log your weight to see its trend"
            hint="Only you can see it."
          />
        }
      />
      {editedEntry && (
        <Sheet
          title={formatWeightDate(editedEntry.date, now)}
          isOpen={isFormOpen}
          onClose={closeForm}
        >
          <WeightForm entries={entries} entry={editedEntry} onDone={closeForm} />
        </Sheet>
      )}
    </>
  );
}

interface WeightRowProps {
  entry: WeightEntry;
  now: Date;
  onPress: () => void;
}

function WeightRow({ entry, now, onPress }: WeightRowProps): ReactElement {
  const { units } = useMe();
  const [unsentEntry] = useOutboxEntries(changeWeightCommand, ({ date }) => date === entry.date);
  return (
    <Stack style={unsentEntry && { paddingBottom: space.md }}>
      <ListRow
        title={formatWeightDate(entry.date, now)}
        trailing={<Text>{formatWeight(entry.kg, units)}</Text>}
        hasChevron
        onPress={onPress}
      />
      {unsentEntry && <EntryStatus entry={unsentEntry} />}
    </Stack>
  );
}
