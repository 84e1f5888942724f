import type { TokenStorage } from '@turnout/client/platform/storage.ts';

const TOKEN_KEY = 'turnout.session-token';

/** `localStorage` throws when site data is blocked, and callers expect a rejected promise. */
function toPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const tokenStorage: TokenStorage = {
  readToken: () => toPromise(() => localStorage.getItem(TOKEN_KEY)),
  writeToken: (token) => toPromise(() => localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => toPromise(() => localStorage.removeItem(TOKEN_KEY)),
};
