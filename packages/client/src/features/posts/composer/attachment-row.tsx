import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import type { Action } from '../../../ui/controls/action.ts';
import { IconButton } from '../../../ui/controls/icon-button.tsx';
import { Icon } from '../../../ui/graphics/icon.tsx';
import { ListRow } from '../../../ui/layout/list-row.tsx';

interface AttachmentRowProps extends ComponentProps<typeof ListRow> {
  icon: LucideIcon;
}

export function AttachmentRow({ icon, ...props }: AttachmentRowProps): ReactElement {
  return <ListRow {...props} leading={<Icon icon={icon} color="accent" />} />;
}

export function RemoveButton(props: Action): ReactElement {
  return <IconButton {...props} icon={X} variant="muted" />;
}
