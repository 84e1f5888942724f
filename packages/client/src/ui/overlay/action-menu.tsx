import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState, type ReactElement } from 'react';
import { IconButton } from '../controls/icon-button.tsx';
import { Icon } from '../graphics/icon.tsx';
import { ListRow } from '../layout/list-row.tsx';
import { Stack } from '../layout/stack.tsx';
import { Sheet } from './sheet.tsx';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  /** Called after the menu is dismissed, so it may open a sheet, a dialog or a system picker. */
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
  isOpen: boolean;
  onClose: () => void;
}

/** Keep it mounted while it closes: the chosen action runs when the dismissal finishes. */
export function ActionMenu({ title, actions, isOpen, onClose }: ActionMenuProps): ReactElement {
  const chosenActionRef = useRef<MenuAction>(null);

  function chooseAction(action: MenuAction): void {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction(): void {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} onClosed={runChosenAction}>
      <Stack>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            leading={<Icon icon={action.icon} color={action.isDestructive ? 'danger' : 'muted'} />}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => chooseAction(action)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

interface MenuButtonProps {
  /** The button's accessible name and the menu's title, such as "Event options". */
  label: string;
  actions: readonly MenuAction[];
}

/** An ellipsis button that opens an `ActionMenu`. */
export function MenuButton({ label, actions }: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} />
      <ActionMenu
        title={label}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
