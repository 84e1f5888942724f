import { useSelector } from '@tanstack/react-form';
import { use, useEffect, useState } from 'react';
import type { HostInstance } from 'react-native';
import { useStore } from 'zustand';
import { ScrollIntoViewContext } from '../layout/scroll-area.tsx';
import { useFieldContext } from './contexts.ts';
import { getFeedbackStore } from './feedback-store.ts';

interface FormField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** The validation error, or else the server's refusal. */
  error: string | undefined;
  /** Pass it to the element that is focused and scrolled to when this is the first invalid field. */
  ref: (element: HostInstance | null) => void;
}

/** Connects a control to the enclosing `form.AppField`. Features build their own fields with it. */
export function useFormField<Value>(): FormField<Value> {
  const field = useFieldContext<Value>();
  const value = useSelector(field.store, (state) => state.value);
  const errors = useSelector(field.store, (state): unknown[] => state.meta.errors);
  const feedbackStore = getFeedbackStore(field.form);
  const refusal = useStore(feedbackStore, (state) => state.refusal?.fields[field.name]);
  const shouldFocus = useStore(feedbackStore, (state) => state.fieldNameToFocus === field.name);
  const scrollIntoView = use(ScrollIntoViewContext);
  const [element, setElement] = useState<HostInstance | null>(null);

  useEffect(() => {
    if (!shouldFocus || !element) return;
    element.focus();
    scrollIntoView?.(element);
    feedbackStore.setState({ fieldNameToFocus: null });
  }, [shouldFocus, element, scrollIntoView, feedbackStore]);

  return {
    value,
    onChange: field.handleChange,
    error: errors.find((error) => typeof error === 'string') ?? refusal,
    ref: setElement,
  };
}
