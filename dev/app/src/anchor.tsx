import { useTheme } from '@turnout/client/ui/theme/theme.ts';
import type { ReactElement } from 'react';

interface AnchorProps {
  href: string;
  children: string;
}

/** A link inside a `Text`. It opens a new tab, so the desk keeps its state. */
export function Anchor({ href, children }: AnchorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <a href={href} target="_blank" rel="noreferrer" style={{ color: colors.accent }}>
      {children}
    </a>
  );
}
