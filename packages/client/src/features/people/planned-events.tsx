import { useNavigation } from '@react-navigation/native';
import { formatStartDate } from '@turnout/domain/events/event-time.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';

const MAX_EVENT_COUNT = 5;

/** The next events to which a connection is going. */
export function PlannedEvents({ userId }: { userId: string }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const query = useApiQuery('listPersonEvents', { params: { userId } });
  return (
    <Section title="Going next">
      <QueryView query={query} skeleton={<RowsSkeleton count={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>
              {items.slice(0, MAX_EVENT_COUNT).map((event) => (
                <ListRow
                  key={event.id}
                  leading={<ActivityIcon activity={event.activity} size="small" />}
                  title={event.title}
                  subtitle={`${formatStartDate(event, now)} · ${splitPlaceLabel(event.placeLabel).name}`}
                  numberOfLines={2}
                  onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
                />
              ))}
            </RowGroup>
          ) : (
            <Text color="muted">Nothing planned yet</Text>
          )
        }
      </QueryView>
    </Section>
  );
}
