import type { EventView } from '@turnout/domain/events/event.ts';
import { toBboxParameter } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import type { ReactElement, ReactNode } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { CardsSkeleton } from '../../ui/status/skeleton.tsx';
import { CommunitiesInBounds } from '../communities/communities-in-bounds.tsx';
import { EventCard } from '../events/event-card.tsx';
import { useNoEventsNotice } from './no-events-notice.ts';

interface EventListProps {
  bounds: BoundingBox;
  header?: ReactNode;
}

/** The upcoming events in `bounds`, soonest first, below the communities there. */
export function EventList({ bounds, header }: EventListProps): ReactElement {
  const noEventsNotice = useNoEventsNotice();
  const query = useApiList(
    'listEventsInBounds',
    { query: { bbox: toBboxParameter(bounds) } },
    { isTransient: true },
  );
  return (
    <QueryList
      query={query}
      getKey={(event: EventView) => event.id}
      renderItem={(event) => <EventCard event={event} />}
      header={
        <>
          {header}
          <CommunitiesInBounds bounds={bounds} />
        </>
      }
      skeleton={<CardsSkeleton />}
      empty={<EmptyState {...noEventsNotice} />}
    />
  );
}
