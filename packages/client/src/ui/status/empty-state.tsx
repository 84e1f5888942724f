import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Action } from '../controls/action.ts';
import { Button } from '../controls/button.tsx';
import { IconTile } from '../graphics/icon-tile.tsx';
import { Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { space } from '../theme/tokens.ts';
import type { Tone } from '../theme/tones.ts';

const MIN_ACTION_WIDTH = 144;

interface EmptyStateProps {
  icon: LucideIcon;
  /** One sentence. */
  message: string;
  /** What to do next, where `action` does not say it. */
  hint?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({
  icon,
  message,
  hint,
  action,
  tone = 'accent',
}: EmptyStateProps): ReactElement {
  return (
    <Stack
      gap="lg"
      align="center"
      style={{ paddingHorizontal: space.lg, paddingVertical: space.xxxl }}
    >
      <IconTile icon={icon} size="large" tone={tone} />
      <Stack gap="xs">
        <Text variant="cardTitle" align="center">
          {message}
        </Text>
        {hint ? (
          <Text variant="detail" color="muted" align="center">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <Stack style={{ minWidth: MIN_ACTION_WIDTH }}>
          <Button {...action} />
        </Stack>
      )}
    </Stack>
  );
}
