import type { ReactElement } from 'react';
import { FormTextField } from '../../ui/form/text-fields.tsx';

export function NotesField(): ReactElement {
  return (
    <FormTextField
      label="Notes"
      hint="Only you see these."
      placeholder="How did it feel?"
      multiline
    />
  );
}
