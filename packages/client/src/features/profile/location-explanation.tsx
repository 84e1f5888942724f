import EyeOff from 'lucide-react-native/icons/eye-off';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { Stack } from '../../ui/layout/stack.tsx';

export function LocationExplanation(): ReactElement {
  return (
    <Stack>
      <ListRow
        leading={<IconTile icon={ShieldCheck} tone="accent" />}
        title="Never stored"
        subtitle="Your position finds events, then it's forgotten."
      />
      <ListRow
        leading={<IconTile icon={EyeOff} tone="accent" />}
        title="Never shown"
        subtitle="Others see at most your town or neighbourhood."
      />
      <ListRow
        leading={<IconTile icon={House} tone="accent" />}
        title="Up to you"
        subtitle="Without it, we measure from your home area."
      />
    </Stack>
  );
}
