import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason, REMOVED_MESSAGE } from '@turnout/domain/events/lifecycle.ts';
import type { ReactElement } from 'react';
import { Banner } from '../../../ui/banner.tsx';
import { useNow } from '../../../ui/use-now.ts';

/** Says why the user cannot join the event. It draws nothing while they can. */
export function EventNotice({ event }: { event: EventView }): ReactElement | null {
  const closedReason = getClosedReason(event, useNow());
  if (event.status === 'draft') {
    return <Banner tone="warning" message="This is a draft. Only you can see it." />;
  }
  if (closedReason) {
    return (
      <Banner tone={event.status === 'cancelled' ? 'danger' : 'info'} message={closedReason} />
    );
  }
  return event.registration.status === 'removed' ? <Banner message={REMOVED_MESSAGE} /> : null;
}
