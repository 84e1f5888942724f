import type { ReactElement } from 'react';
import { Section } from './section.tsx';
import { Text } from './text.tsx';

export function AboutSection({ description }: { description: string }): ReactElement | null {
  if (description === '') return null;
  return (
    <Section title="About">
      <Text selectable>{description}</Text>
    </Section>
  );
}
