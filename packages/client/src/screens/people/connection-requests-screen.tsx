import type { ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { RequestList } from '../../features/people/people-lists.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';

export function ConnectionRequestsScreen({
  navigation,
}: ScreenProps<'ConnectionRequests'>): ReactElement {
  const showSuggestions = (): void => navigation.popTo('People', { list: 'suggested' });
  return (
    <Screen layout="fixed" header={<ScreenHeader title="Requests" />}>
      <RequestList findAction={{ label: 'Find people', onPress: showSuggestions }} />
    </Screen>
  );
}
