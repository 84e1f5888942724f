import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { ActionMenu } from '../../ui/overlay/action-menu.tsx';

const MENU_ITEMS = [
  { screen: 'NewEvent', label: 'Host an event', icon: CalendarPlus },
  { screen: 'PostComposer', label: 'Share a moment', icon: ImagePlus },
  { screen: 'NewCommunity', label: 'Start a community', icon: UsersRound },
] as const;

export function CreateButton(): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = MENU_ITEMS.map(({ screen, ...item }) => ({
    ...item,
    onPress: () => navigation.navigate(screen),
  }));

  return (
    <>
      <IconButton icon={Plus} label="Create" variant="filled" onPress={() => setIsOpen(true)} />
      <ActionMenu
        title="Create"
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
