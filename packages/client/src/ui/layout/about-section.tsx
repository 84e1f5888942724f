import type { ReactElement } from 'react';
import { Text } from '../text.tsx';
import { Section } from './section.tsx';

export function AboutSection({ description }: { description: string }): ReactElement | null {
  if (description === '') return null;
  return (
    <Section title="About">
      <Text selectable>{description}</Text>
    </Section>
  );
}
