import type { ReactElement } from 'react';
import { ScreenHeader } from '../ui/screen-header.tsx';
import { Screen } from '../ui/screen.tsx';

export function FeedScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Feed" />}>{null}</Screen>;
}
