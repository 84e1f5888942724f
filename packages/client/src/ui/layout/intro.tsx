import type { ReactElement, ReactNode } from 'react';
import { Text } from '../text.tsx';
import { Stack } from './stack.tsx';

interface IntroProps {
  title: string;
  align?: 'center';
  /** One or two sentences. */
  children: ReactNode;
}

/** The title and explanation at the top of one step of a flow. */
export function Intro({ title, align, children }: IntroProps): ReactElement {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="title" align={align}>
        {title}
      </Text>
      <Text color="muted" align={align}>
        {children}
      </Text>
    </Stack>
  );
}
