import { chooseOrigin, type Origin } from '@turnout/domain/users/origin.ts';
import type { Me, ProfileChanges } from '@turnout/domain/users/user.ts';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Command } from '../outbox/command.ts';
import { useWaitingPayloads } from '../outbox/hooks.ts';
import { useSession } from './context.ts';

export const updateMeCommand: Command<ProfileChanges> = {
  type: 'me.update',
  describe: () => 'Update your profile',
  getSubject: () => 'me',
  async send({ api, queryClient, session }, changes) {
    session.meStore.setState(await api.updateMe({ body: changes }));
    // The user's name, home and interests appear in, or rank, almost every list.
    void queryClient.invalidateQueries();
  },
};

/** The user's own record, with their waiting changes applied. */
export function useMe(): Me {
  const savedMe = useStore(useSession().meStore);
  const waitingChanges = useWaitingPayloads(updateMeCommand);
  return useMemo(
    () => waitingChanges.reduce<Me>((me, changes) => ({ ...me, ...changes }), savedMe),
    [savedMe, waitingChanges],
  );
}

/** The point from which distances are shown. Null only before onboarding. */
export function useOrigin(): Origin | null {
  const me = useMe();
  const position = useStore(useSession().position.store, (state) => state.position);
  return useMemo(() => chooseOrigin(me, position), [me, position]);
}
