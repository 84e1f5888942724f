import type { InputOf } from '@turnout/domain/api/contract.ts';
import type { AddressInput, CodePurpose, SignInInput } from '@turnout/domain/auth/credentials.ts';
import { requireConnection } from '../../core/require-connection.ts';
import { useAuth, useSession } from '../../core/session/context.ts';

// These requests bypass the outbox, which would write their secrets to disk.

export function useRequestCode(): (address: AddressInput) => Promise<void> {
  const { publicApi } = useAuth();
  return async (body) => {
    await requireConnection('get a code', publicApi.requestCode({ body }));
  };
}

export function useRequestOwnCode(): (purpose: CodePurpose) => Promise<void> {
  const { api } = useSession();
  return async (purpose) => {
    await requireConnection('get a code', api.requestOwnCode({ body: { purpose } }));
  };
}

export function useSignIn(): (input: SignInInput) => Promise<void> {
  const auth = useAuth();
  return async (body) => {
    await auth.signIn(await requireConnection('sign in', auth.publicApi.signIn({ body })));
  };
}

export function useChangePassword(): (body: InputOf<'changePassword'>['body']) => Promise<void> {
  const { api, meStore } = useSession();
  return async (body) => {
    meStore.setState(await requireConnection('save a password', api.changePassword({ body })));
  };
}

export function useDeleteAccount(): (body: InputOf<'deleteMe'>['body']) => Promise<void> {
  const auth = useAuth();
  const session = useSession();
  return async (body) => {
    const request = session.sendFinalRequest((api) => api.deleteMe({ body }));
    await requireConnection('delete your account', request);
    await auth.signOut(session);
  };
}
