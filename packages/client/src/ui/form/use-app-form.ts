import { createFormHook } from '@tanstack/react-form';
import { ChoiceField, MultiChoiceField, SwitchField } from './choice-fields.tsx';
import { fieldContext, formContext } from './contexts.ts';
import { DateField, DateTimeField } from './date-fields.tsx';
import { FormError } from './form-error.tsx';
import { SubmitButton } from './submit-button.tsx';
import { FormTextField, NumberField } from './text-fields.tsx';

/**
 * @example
 * const form = useAppForm({
 *   defaultValues: { title: '' },
 *   ...validateWith(schema),
 *   onSubmit: ({ value }) => saveEvent(schema.parse(value)),
 * });
 *
 * <form.AppForm>
 *   <form.AppField name="title">{(field) => <field.TextField label="Title" />}</form.AppField>
 *   <form.FormError />
 *   <form.SubmitButton label="Save" />
 * </form.AppForm>
 */
export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    TextField: FormTextField,
    NumberField,
    ChoiceField,
    MultiChoiceField,
    SwitchField,
    DateField,
    DateTimeField,
  },
  formComponents: { FormError, SubmitButton },
});
