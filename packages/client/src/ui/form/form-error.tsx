import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { Banner } from '../status/banner.tsx';
import { useFormContext } from './contexts.ts';
import { getFeedbackStore } from './feedback-store.ts';

/** Shows the error that belongs to no field. Every form has one, directly above its submit button. */
export function FormError(): ReactElement | null {
  const form = useFormContext();
  const errors = useSelector(form.store, (state): unknown[] => state.errors);
  const refusal = useStore(getFeedbackStore(form), (state) => state.refusal?.form);
  const message = errors.find((error) => typeof error === 'string') ?? refusal;
  useAnnouncement(message);
  return message ? <Banner tone="danger" message={message} /> : null;
}
