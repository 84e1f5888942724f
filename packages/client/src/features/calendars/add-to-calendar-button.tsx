import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useApiQuery } from '../../core/query/hooks.ts';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';

export function AddToCalendarButton({ eventId }: { eventId: string }): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  // A browser opens a URL only in direct response to a press, so the address is fetched before it.
  const query = useApiQuery(
    'getEventCalendarAddress',
    { params: { id: eventId } },
    { enabled: isOpen, isTransient: true },
  );
  const addAction = useAction(async () => {
    if (query.data) await Linking.openURL(query.data.url);
    setIsOpen(false);
  });

  function openSubscription(): void {
    setIsOpen(false);
    navigation.navigate('CalendarSubscription');
  }

  return (
    <>
      <IconButton
        icon={CalendarPlus}
        label="Add to calendar"
        variant="tinted"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Add to calendar" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <QueryView query={query} skeleton={<RowsSkeleton count={2} />}>
          {() => (
            <Stack>
              <ListRow
                leading={<IconTile icon={CalendarPlus} />}
                title="Just this event"
                subtitle="Saves a copy as it is now."
                onPress={addAction.onPress}
              />
              <ListRow
                leading={<IconTile icon={CalendarSync} />}
                title="All my events"
                subtitle="Changes and cancellations follow by themselves."
                onPress={openSubscription}
              />
            </Stack>
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
