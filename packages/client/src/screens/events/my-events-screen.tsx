import type { ReactElement } from 'react';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';

export function MyEventsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="MyEvents" />}>{null}</Screen>;
}
