import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Row } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { EntryStatus } from '../sync/entry-status.tsx';
import type { CreateEventPayload } from './commands.ts';

/** A new event that is still in the outbox, and so in no list from the server. */
export function UnsentEventCard({
  entry,
}: {
  entry: OutboxEntry<CreateEventPayload>;
}): ReactElement {
  const navigation = useNavigation();
  const { eventId, fields } = entry.payload;
  return (
    <Card
      onPress={() => navigation.navigate('EventDetail', { eventId })}
      footer={<EntryStatus entry={entry} />}
    >
      <Row gap="md">
        <ActivityIcon activity={fields.activity} />
        <Text variant="cardTitle" numberOfLines={2}>
          {fields.title}
        </Text>
      </Row>
    </Card>
  );
}
