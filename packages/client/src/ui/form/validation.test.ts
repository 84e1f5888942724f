import { FieldApi, FormApi } from '@tanstack/react-form';
import { createFieldError } from '@turnout/domain/api/errors.ts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { getFeedbackStore } from './feedback-store.ts';
import { submitForm } from './submit-form.ts';
import { showRefusal, validateWith } from './validation.ts';

const schema = z.object({
  place: z.object({ label: z.string().min(1, 'Choose a place') }),
  title: z.string().min(3, 'Too short'),
  timeZone: z.string().min(1, 'Choose a time zone'),
});
const VALID_VALUES = { title: 'Long run', place: { label: 'Leeds' }, timeZone: 'Europe/London' };

/** Mounts `title` and then `place`. `timeZone` has no field. */
function mountForm(values = {}) {
  const onSubmit = vi.fn();
  const form = new FormApi({
    defaultValues: { ...VALID_VALUES, ...values },
    ...validateWith(schema),
    onSubmit,
  });
  onTestFinished(form.mount());
  const title = new FieldApi({ form, name: 'title' });
  const place = new FieldApi({ form, name: 'place' });
  title.mount();
  place.mount();
  return { form, title, place, onSubmit, getFeedback: getFeedbackStore(form).getState };
}

test('an invalid field shows no error before the first submit', () => {
  const { title } = mountForm();
  title.handleChange('x');
  expect(title.state.meta.errors).toEqual([]);
});

test('a failed submit focuses the first invalid field on screen', async () => {
  const { form, getFeedback } = mountForm({ title: '', place: { label: '' } });
  await submitForm(form);
  expect(getFeedback().fieldNameToFocus).toBe('title');
});

test('a corrected form submits', async () => {
  const { form, title, onSubmit } = mountForm({ title: '' });
  await submitForm(form);
  title.handleChange('Long run');
  await submitForm(form);
  expect(onSubmit).toHaveBeenCalledOnce();
});

test('an error inside a nested value shows on the field that holds it', async () => {
  const { form, place } = mountForm({ place: { label: '' } });
  await submitForm(form);
  expect(place.state.meta.errors).toEqual(['Choose a place']);
});

test('an error with no mounted field shows on the form', async () => {
  const { form } = mountForm({ timeZone: '' });
  await submitForm(form);
  expect(form.state.errors).toEqual(['Choose a time zone']);
});

test('an error thrown by onSubmit shows on the field that it names', async () => {
  const { form, onSubmit, getFeedback } = mountForm();
  onSubmit.mockRejectedValue(createFieldError('title', 'Not allowed'));
  await submitForm(form);
  expect(getFeedback().refusal).toEqual({ fields: { title: 'Not allowed' } });
});

test('an edit clears a refusal', () => {
  const { form, title, getFeedback } = mountForm();
  showRefusal(form, createFieldError('title', 'Not allowed'));
  title.handleChange('Short run');
  expect(getFeedback().refusal).toBeNull();
});

test('a refusal does not block submitting the same values again', async () => {
  const { form, onSubmit } = mountForm();
  showRefusal(form, createFieldError('title', 'Not allowed'));
  await submitForm(form);
  expect(onSubmit).toHaveBeenCalledOnce();
});

test('a double tap submits once', async () => {
  const { form, onSubmit } = mountForm();
  await Promise.all([submitForm(form), submitForm(form)]);
  expect(onSubmit).toHaveBeenCalledOnce();
});
