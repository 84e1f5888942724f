import type { QueryClient } from '@tanstack/react-query';
import type { RegistrationState } from '@turnout/domain/events/registration.ts';
import type { Registrant } from '@turnout/domain/hosting/register.ts';
import { getListKey, invalidateEndpoints, type ListData } from '../../core/query/cache.ts';

export function refreshRegister(queryClient: QueryClient): Promise<void> {
  return invalidateEndpoints(queryClient, ['listRegistrants', 'listHostedEvents', 'getEvent']);
}

export function storeRegistrant(
  queryClient: QueryClient,
  { id, userId }: { id: string; userId: string },
  { status, checkedIn, isNoShow, waitlistPosition }: RegistrationState,
): void {
  function updateRegistrant(registrant: Registrant): Registrant[] {
    if (registrant.id !== userId) return [registrant];
    if (status === 'none' || status === 'left') return [];
    return [
      { ...registrant, status, checkedIn, isNoShow, waitlistPosition, isCheckInProposed: false },
    ];
  }

  queryClient.setQueryData<ListData<'listRegistrants'>>(
    getListKey('listRegistrants', { params: { id } }),
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.flatMap(updateRegistrant) })),
      },
  );
  void refreshRegister(queryClient);
}
