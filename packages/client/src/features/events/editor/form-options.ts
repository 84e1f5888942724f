import { validateWith } from '../../../ui/form/validation.ts';
import { BLANK_VALUES, eventFormSchema } from './form-values.ts';

/** Shared by the form and its sections, which take their types from it. */
export const eventFormOptions = {
  defaultValues: BLANK_VALUES,
  onSubmitMeta: { shouldPublish: false },
  ...validateWith(eventFormSchema),
};
