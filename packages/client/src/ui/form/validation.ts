import { revalidateLogic, type AnyFormApi, type ValidationLogicFn } from '@tanstack/react-form';
import type { ZodType } from 'zod';
import { getFeedbackStore, type FormErrors } from './feedback-store.ts';

interface ValidationOptions {
  validationLogic: ValidationLogicFn;
  validators: { onDynamic: (event: { formApi: AnyFormApi }) => FormErrors | undefined };
  onSubmitInvalid: (event: { formApi: AnyFormApi }) => void;
}

/**
 * Returns options to spread into `useAppForm`. The form is checked against `schema` on submit and
 * on each edit after that, and a failed submit focuses the first invalid field.
 */
export function validateWith(schema: ZodType): ValidationOptions {
  return {
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ formApi }) => {
        const issues = schema.safeParse(formApi.state.values).error?.issues;
        if (!issues) return undefined;
        return assignErrors(
          formApi,
          issues.map((issue) => [issue.path.join('.'), issue.message]),
        );
      },
    },
    onSubmitInvalid: ({ formApi }) => {
      focusFirstInvalidField(formApi, (name) => formApi.getFieldMeta(name)?.isValid === false);
    },
  };
}

interface Refusal {
  message: string;
  fields?: Record<string, string>;
}

/**
 * Shows a server's refusal below the fields that it names, or else in `form.FormError`. The next
 * edit or submit clears it.
 */
export function showRefusal(form: AnyFormApi, { message, fields = {} }: Refusal): void {
  const messagesByPath = Object.entries(fields);
  const refusal: FormErrors =
    messagesByPath.length > 0 ? assignErrors(form, messagesByPath) : { form: message, fields };
  const feedbackStore = getFeedbackStore(form);
  feedbackStore.setState({ refusal });
  focusFirstInvalidField(form, (name) => name in refusal.fields);

  const refusedState = form.store.state;
  const subscription = form.store.subscribe((state) => {
    const isUnchanged =
      state.values === refusedState.values &&
      state.submissionAttempts === refusedState.submissionAttempts;
    if (isUnchanged) return;
    subscription.unsubscribe();
    feedbackStore.setState({ refusal: null });
  });
}

/** Gives each message to the field that holds its dotted path, or to the form if none is mounted. */
function assignErrors(form: AnyFormApi, messagesByPath: [string, string][]): FormErrors {
  const fieldNames = getMountedFieldNames(form);
  const errors: FormErrors = { fields: {} };
  for (const [path, message] of messagesByPath) {
    const fieldName =
      fieldNames.find((name) => path === toDottedPath(name)) ??
      fieldNames.find((name) => path.startsWith(`${toDottedPath(name)}.`));
    if (fieldName) errors.fields[fieldName] ??= message;
    else errors.form ??= message;
  }
  return errors;
}

/** Converts `interests[0].skill` to `interests.0.skill`. */
function toDottedPath(fieldName: string): string {
  return fieldName.replace(/\[(\d+)]/g, '.$1');
}

/** Returns the names in the order that the fields first mounted. */
function getMountedFieldNames(form: AnyFormApi): string[] {
  return Object.keys(form.fieldInfo).filter((name) => form.getFieldInfo(name).instance);
}

function focusFirstInvalidField(form: AnyFormApi, isInvalid: (name: string) => boolean): void {
  const fieldNameToFocus = getMountedFieldNames(form).find(isInvalid) ?? null;
  getFeedbackStore(form).setState({ fieldNameToFocus });
}
