import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../theme/tokens.ts';
import { Card } from './card.tsx';
import { Divider } from './divider.tsx';

/** A card of rows, with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none">
      <View style={{ paddingHorizontal: space.lg }}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
