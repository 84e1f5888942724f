import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from '../layout/stack.tsx';
import { useIsLargeText } from '../theme/font-scale.ts';
import { space } from '../theme/tokens.ts';

interface ActionRowProps {
  actions: ReactNode;
  children: ReactNode;
}

/** Content with controls at its end. With large text, controls that would squeeze it go below it. */
export function ActionRow({ actions, children }: ActionRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row wrap={isLargeText} justify="flex-end" style={{ rowGap: 0 }}>
      <Stack flex style={isLargeText && { minWidth: '65%' }}>
        {children}
      </Stack>
      {actions ? <Row style={isLargeText && { paddingVertical: space.sm }}>{actions}</Row> : null}
    </Row>
  );
}
