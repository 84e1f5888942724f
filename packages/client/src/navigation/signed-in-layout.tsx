import type { PropsWithChildren, ReactElement } from 'react';

export function SignedInLayout({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
