import type { EventFields } from '@turnout/domain/events/event-input.ts';
import { LEVEL_LABELS } from '@turnout/domain/interests/skill.ts';
import Gauge from 'lucide-react-native/icons/gauge';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Hero } from '../../../ui/layout/hero.tsx';
import { Row } from '../../../ui/layout/stack.tsx';
import { Tag } from '../../../ui/status/tag.tsx';
import { CoverPhoto } from '../../photos/cover-photo.tsx';
import { RECURRENCE_LABELS, VISIBILITY_LABELS } from '../labels.ts';

interface EventHeroProps {
  event: EventFields;
  photoUrl?: string | null;
}

export function EventHero({ event, photoUrl }: EventHeroProps): ReactElement {
  return (
    <Hero
      activity={event.activity}
      title={event.title}
      cover={photoUrl && <CoverPhoto photoUrl={photoUrl} />}
    >
      <Row wrap>
        <Tag tone="surface" icon={Gauge} label={LEVEL_LABELS[event.level]} />
        {event.recurrence && (
          <Tag
            tone="surface"
            icon={Repeat}
            label={RECURRENCE_LABELS[event.recurrence.everyWeeks]}
          />
        )}
        {event.visibility !== 'public' && (
          <Tag tone="surface" icon={Lock} label={VISIBILITY_LABELS[event.visibility]} />
        )}
      </Row>
    </Hero>
  );
}
