import {
  commentTextSchema,
  commentViewSchema,
  type CommentView,
} from '@turnout/domain/posts/comment.ts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useSession } from '../../../core/session/context.ts';
import { useMe } from '../../../core/session/me.ts';
import { getNow } from '../../../platform/clock.ts';
import { IconButton } from '../../../ui/controls/icon-button.tsx';
import { ErrorText } from '../../../ui/fields/error-text.tsx';
import { GrowingInput } from '../../../ui/fields/growing-input.tsx';
import { submitForm } from '../../../ui/form/submit-form.ts';
import { useAppForm } from '../../../ui/form/use-app-form.ts';
import { useFormField } from '../../../ui/form/use-form-field.ts';
import { useUnsavedChangesGuard } from '../../../ui/form/use-unsaved-changes-guard.ts';
import { validateWith } from '../../../ui/form/validation.ts';
import { Row } from '../../../ui/layout/stack.tsx';
import { createCommentCommand } from '../commands.ts';

const formSchema = z.object({ text: commentTextSchema });

interface CommentComposerProps {
  postId: string;
  /** Called once a comment is in the outbox. */
  onQueued: () => void;
}

export function CommentComposer({ postId, onQueued }: CommentComposerProps): ReactElement {
  const { outbox, createId } = useSession();
  const me = useMe();
  const form = useAppForm({
    defaultValues: { text: '' },
    ...validateWith(formSchema),
    onSubmit: async ({ value, formApi }) => {
      const comment: CommentView = {
        ...formSchema.parse(value),
        id: createId(),
        authorId: me.id,
        author: me,
        createdAt: getNow().toISOString(),
        canDelete: true,
      };
      // Parsing drops the fields of the author that a comment does not show.
      await outbox.enqueue(createCommentCommand, {
        postId,
        preview: commentViewSchema.parse(comment),
      });
      formApi.reset();
      onQueued();
    },
  });
  useUnsavedChangesGuard(form);
  return (
    <form.AppForm>
      <form.FormError />
      <form.AppField name="text">
        {() => <CommentField onSubmit={() => void submitForm(form)} />}
      </form.AppField>
    </form.AppForm>
  );
}

function CommentField({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { value, error, onChange } = useFormField<string>();
  return (
    <>
      {error ? <ErrorText message={error} /> : null}
      <Row align="flex-end">
        <GrowingInput label="Add a comment" value={value} onChange={onChange} onSubmit={onSubmit} />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="filled"
          isDisabled={value.trim() === ''}
          onPress={onSubmit}
        />
      </Row>
    </>
  );
}
