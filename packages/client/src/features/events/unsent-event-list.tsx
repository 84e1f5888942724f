import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { ActivityIcon } from '../../ui/activity-icon.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { EntryStatus } from '../sync/entry-status.tsx';
import { createEventCommand } from './commands.ts';

/** A card for each new event that is still in the outbox, and so in no list from the server. */
export function UnsentEventList(): ReactElement[] {
  const navigation = useNavigation();
  return useOutboxEntries(createEventCommand).map((entry) => {
    const { eventId, fields } = entry.payload;
    return (
      <Card
        key={entry.id}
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
  });
}
