import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { useFontScale } from '../theme/font-scale.ts';
import { typography, type ColorName } from '../theme/tokens.ts';
import { Icon } from './icon.tsx';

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
