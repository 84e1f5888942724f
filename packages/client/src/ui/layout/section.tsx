import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '../controls/action.ts';
import { Button } from '../controls/button.tsx';
import { Text } from '../text.tsx';
import { space } from '../theme/tokens.ts';
import { Row, Stack } from './stack.tsx';

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="md">
      <Row wrap gap="lg" justify="space-between" style={{ rowGap: space.sm }}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {action && (
          // The negative margin aligns the label with the gutter and keeps the heading's height.
          <View style={{ margin: -space.sm }}>
            <Button {...action} variant="plain" size="compact" />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}
