import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Auth, AuthState } from './auth.ts';
import type { Session } from './session.ts';

export const AuthContext = createContext<Auth | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) throw new Error('useAuth() was called outside <AuthContext>');
  return auth;
}

export function useAuthState(): AuthState {
  return useStore(useAuth().store);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession() was called while nobody is signed in');
  return session;
}

export function useIsOnline(): boolean {
  return useStore(useSession().connectivity.store, (state) => state.isOnline);
}
