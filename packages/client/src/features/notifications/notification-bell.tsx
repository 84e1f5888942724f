import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { useNotifications } from './queries.ts';

export function NotificationBell(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useNotifications().data?.pages[0]?.unreadCount;
  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      unreadCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
