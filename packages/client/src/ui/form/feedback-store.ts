import type { AnyFormApi } from '@tanstack/react-form';
import { createStore, type StoreApi } from 'zustand';

export interface FormErrors {
  /** The message that belongs to no mounted field. */
  form?: string;
  fields: Record<string, string>;
}

interface FormFeedback {
  /** Kept outside TanStack Form's error map, where a field error would block the next submit. */
  refusal: FormErrors | null;
  /** The field that must take the focus. That field resets it to null. */
  fieldNameToFocus: string | null;
}

// The key is `form.store` because React hooks return copies of the form object.
const feedbackStores = new WeakMap<object, StoreApi<FormFeedback>>();

export function getFeedbackStore(form: Pick<AnyFormApi, 'store'>): StoreApi<FormFeedback> {
  let store = feedbackStores.get(form.store);
  if (!store) {
    store = createStore<FormFeedback>(() => ({ refusal: null, fieldNameToFocus: null }));
    feedbackStores.set(form.store, store);
  }
  return store;
}
