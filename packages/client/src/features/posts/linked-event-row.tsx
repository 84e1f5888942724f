import { appendTimeZone, formatShortStart } from '@turnout/domain/events/event-time.ts';
import type { LinkedEvent } from '@turnout/domain/posts/post.ts';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';

interface LinkedEventRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'onPress' | 'actions' | 'hasChevron'
> {
  event: LinkedEvent;
}

export function LinkedEventRow({ event, ...props }: LinkedEventRowProps): ReactElement {
  const startText = appendTimeZone(formatShortStart(event, useNow()), event);
  return (
    <ListRow
      {...props}
      leading={<ActivityIcon activity={event.activity} size="small" />}
      title={event.title}
      subtitle={event.status === 'cancelled' ? `Cancelled · ${startText}` : startText}
      numberOfLines={2}
    />
  );
}
