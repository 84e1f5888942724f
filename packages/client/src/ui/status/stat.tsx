import type { ReactElement } from 'react';
import { Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { useEqualWidthStyle } from '../theme/font-scale.ts';

const VALUE_VARIANTS = { regular: 'heading', large: 'title', huge: 'metric' } as const;

interface StatProps {
  value: string | number;
  label: string;
  size?: keyof typeof VALUE_VARIANTS;
  align?: 'center';
  /** Shares the width of a `Row` equally with its siblings. */
  flex?: boolean;
}

/** A number above its caption. Its accessible name is "label: value". */
export function Stat({ value, label, size = 'regular', align, flex }: StatProps): ReactElement {
  const equalWidthStyle = useEqualWidthStyle();
  return (
    <Stack
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={flex && equalWidthStyle}
    >
      <Text variant={VALUE_VARIANTS[size]} align={align} style={{ fontVariant: ['tabular-nums'] }}>
        {value}
      </Text>
      <Text variant={size === 'regular' ? 'caption' : 'detail'} color="muted" align={align}>
        {label}
      </Text>
    </Stack>
  );
}
