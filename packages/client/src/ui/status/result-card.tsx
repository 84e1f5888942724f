import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Tile } from '../graphics/icon-tile.tsx';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { Row, Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { useTheme } from '../theme/theme.ts';
import { radius } from '../theme/tokens.ts';
import { TONES, type Tone } from '../theme/tones.ts';

export interface ResultCardProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** An outcome that can be read at arm's length. A screen reader announces it. */
export function ResultCard({ tone, icon, title, message }: ResultCardProps): ReactElement {
  const { colors } = useTheme();
  const { solid, tint } = TONES[tone];
  useAnnouncement(`${title}. ${message}`);
  return (
    <Row
      role="alert"
      gap="lg"
      padding="lg"
      style={{ borderRadius: radius.card, backgroundColor: colors[tint] }}
    >
      <Tile icon={icon} size="large" color={colors.onAccent} backgroundColor={colors[solid]} />
      <Stack flex>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodyStrong" color={solid}>
          {message}
        </Text>
      </Stack>
    </Row>
  );
}
