import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { Action } from '../../ui/controls/action.ts';

/** The props of the map's `Banner` and of the list's `EmptyState`. */
export function useNoEventsNotice(): { icon: LucideIcon; message: string; action: Action } {
  const navigation = useNavigation();
  return {
    icon: CalendarSearch,
    message: 'No events in this area',
    action: { label: 'Host one', onPress: () => navigation.navigate('NewEvent') },
  };
}
