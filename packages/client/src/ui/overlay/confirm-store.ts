import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface ConfirmOptions {
  /** A question, such as "Cancel this event?". */
  title: string;
  message?: string;
  /** Names the action, such as "Cancel event". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  id: number;
  resolve: (isConfirmed: boolean) => void;
}

interface ConfirmState {
  request: ConfirmRequest | null;
  /** The sheets on screen, outermost first. A closing sheet stays until it is dismissed. */
  sheetIds: string[];
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  settleRequest: (request: ConfirmRequest, isConfirmed: boolean) => void;
  addSheet: (sheetId: string) => void;
  removeSheet: (sheetId: string) => void;
}

export function createConfirmStore(): StoreApi<ConfirmState> {
  let nextRequestId = 0;
  return createStore<ConfirmState>((set, get) => ({
    request: null,
    sheetIds: [],
    confirm: (options) =>
      new Promise((resolve) => {
        // A double tap asks twice. Declining the second request runs the action at most once.
        if (get().request) resolve(false);
        else set({ request: { ...options, id: nextRequestId++, resolve } });
      }),
    settleRequest: (request, isConfirmed) => {
      if (get().request === request) set({ request: null });
      request.resolve(isConfirmed);
    },
    addSheet: (sheetId) => set({ sheetIds: [...get().sheetIds, sheetId] }),
    removeSheet: (sheetId) => set({ sheetIds: get().sheetIds.filter((id) => id !== sheetId) }),
  }));
}

export const ConfirmContext = createContext<StoreApi<ConfirmState> | null>(null);

export function useConfirmStore(): StoreApi<ConfirmState> {
  const store = use(ConfirmContext);
  if (!store) throw new Error('useConfirmStore() was called outside <OverlayProvider>');
  return store;
}
