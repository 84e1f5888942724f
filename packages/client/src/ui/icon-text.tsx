import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useFontScale } from './font-scale.ts';
import { Icon } from './icon.tsx';
import { Row, Stack } from './stack.tsx';
import { Text } from './text.tsx';
import { typography, type ColorName } from './tokens.ts';

interface IconTextProps {
  icon: LucideIcon;
  color?: ColorName;
  numberOfLines?: number;
  children: ReactNode;
}

/** Detail text with a small icon beside its first line. */
export function IconText({
  icon,
  color = 'muted',
  numberOfLines,
  children,
}: IconTextProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <Row gap="xs" align="flex-start" style={{ flexShrink: 1 }}>
      <Stack justify="center" style={{ height: typography.detail.lineHeight * fontScale }}>
        <Icon icon={icon} size="small" color={color} />
      </Stack>
      <Text variant="detail" color={color} numberOfLines={numberOfLines}>
        {children}
      </Text>
    </Row>
  );
}
