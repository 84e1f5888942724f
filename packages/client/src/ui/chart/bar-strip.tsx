import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../layout/stack.tsx';
import { useTheme } from '../theme/theme.ts';
import { radius, sizes, space } from '../theme/tokens.ts';

interface BarStripProps {
  values: number[];
  selectedIndex: number;
}

/** Decorative: it compares the selected value, which adjacent text states, with its neighbours. */
export function BarStrip({ values, selectedIndex }: BarStripProps): ReactElement {
  const { colors } = useTheme();
  const maxValue = Math.max(...values, 1);
  return (
    <Row aria-hidden gap="xs" align="flex-end" style={{ height: sizes.largeControl }}>
      {values.map((value, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: `${(value / maxValue) * 100}%`,
            minHeight: space.xs,
            borderRadius: radius.small,
            backgroundColor: index === selectedIndex ? colors.accent : colors.border,
          }}
        />
      ))}
    </Row>
  );
}
