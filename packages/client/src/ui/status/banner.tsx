import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActionRow } from '../controls/action-row.tsx';
import type { Action } from '../controls/action.ts';
import { Button } from '../controls/button.tsx';
import { Icon } from '../graphics/icon.tsx';
import { Row, Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { useTheme } from '../theme/theme.ts';
import { radius, sizes, space } from '../theme/tokens.ts';
import { TONES } from '../theme/tones.ts';

const BANNER_TONES = {
  info: { ...TONES.neutral, defaultIcon: Info },
  warning: { ...TONES.warning, defaultIcon: TriangleAlert },
  danger: { ...TONES.danger, defaultIcon: CircleAlert },
};

interface BannerProps {
  message: string;
  tone?: keyof typeof BANNER_TONES;
  icon?: LucideIcon;
  action?: Action;
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { solid, tint, defaultIcon } = BANNER_TONES[tone];
  return (
    <Stack
      justify="center"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={{
        minHeight: sizes.touchTarget,
        paddingLeft: space.md,
        paddingRight: space.sm,
        borderRadius: radius.control,
        backgroundColor: colors[tint],
      }}
    >
      <ActionRow actions={action && <Button {...action} variant="plain" size="compact" />}>
        <Row>
          <Icon icon={icon ?? defaultIcon} color={solid} />
          <Text variant="detail" style={{ flex: 1, paddingVertical: space.sm }}>
            {message}
          </Text>
        </Row>
      </ActionRow>
    </Stack>
  );
}
