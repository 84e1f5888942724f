import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../graphics/icon.tsx';
import { Row } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { useTheme } from '../theme/theme.ts';
import { radius, space } from '../theme/tokens.ts';
import { TONES, type Tone } from '../theme/tones.ts';

const TAG_TONES = { ...TONES, surface: { solid: 'text', tint: 'surface' } } as const;

interface TagProps {
  label: string;
  /** `surface` is for a tag on a tinted background, such as a `Hero`. */
  tone?: Tone | 'surface';
  icon?: LucideIcon;
}

/** A static status label. Put it in a `Row`, where it takes its content's width. */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { solid, tint } = TAG_TONES[tone];
  return (
    <Row
      gap="xs"
      style={{
        maxWidth: '100%',
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.small,
        backgroundColor: colors[tint],
      }}
    >
      {icon && <Icon icon={icon} size="small" color={solid} />}
      <Text variant="captionStrong" color={solid} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}
