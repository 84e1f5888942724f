import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../theme/tokens.ts';

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  flex?: boolean;
}

export function Stack({
  gap = 'none',
  padding,
  align,
  justify,
  flex = false,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        padding && { padding: space[padding] },
        flex && { flex: 1 },
        style,
      ]}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Stack
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
