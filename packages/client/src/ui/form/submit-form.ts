import type { AnyFormApi } from '@tanstack/react-form';
import { showRefusal } from './validation.ts';

/** Submits `form` unless it is already submitting. An error thrown by `onSubmit` shows as a refusal. */
export async function submitForm(form: AnyFormApi, meta?: unknown): Promise<void> {
  if (form.store.state.isSubmitting) return;
  try {
    await form.handleSubmit(meta);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    showRefusal(form, error);
  }
}
