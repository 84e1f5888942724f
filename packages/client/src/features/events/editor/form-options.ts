import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import { validateWith } from '../../../ui/form/validation.ts';
import { BLANK_VALUES, eventFormSchema } from './form-values.ts';

/** What the pressed submit button stands for. */
interface SubmitMeta {
  scope?: SeriesScope;
  shouldPublish?: boolean;
}

const DEFAULT_SUBMIT_META: SubmitMeta = {};

/** Shared by the form and its sections, which take their types from it. */
export const eventFormOptions = {
  defaultValues: BLANK_VALUES,
  onSubmitMeta: DEFAULT_SUBMIT_META,
  ...validateWith(eventFormSchema),
};
