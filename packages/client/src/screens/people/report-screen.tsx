import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  reportExplanationSchema,
  type ReportReason,
} from '@turnout/domain/safety/report.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../core/routes.ts';
import { useSession } from '../../core/session/context.ts';
import { createReportCommand } from '../../features/safety/commands.ts';
import { CheckboxRow } from '../../ui/controls/checkbox-row.tsx';
import { FieldFrame } from '../../ui/fields/field-frame.tsx';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { useFormField } from '../../ui/form/use-form-field.ts';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { useGoBack } from '../../ui/hooks/use-go-back.ts';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { Text } from '../../ui/text.tsx';

const REASON_LABEL = "What's wrong?";
const EMPTY_VALUES: { reason: ReportReason | null; details: string } = {
  reason: null,
  details: '',
};

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { subjectKind, subjectId } = route.params;
  const { outbox, createId } = useSession();
  const showToast = useToast();
  const goBack = useGoBack();
  const form = useAppForm({
    defaultValues: EMPTY_VALUES,
    ...validateWith(reportExplanationSchema),
    onSubmit: async ({ value }) => {
      const fields = { ...reportExplanationSchema.parse(value), subjectKind, subjectId };
      const outcome = await outbox.submit(createReportCommand, { reportId: createId(), fields });
      showToast(outcome === 'queued' ? 'Waiting to send' : 'Report sent. Thank you');
      goBack();
    },
  });
  useUnsavedChangesGuard(form);

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={`Report ${subjectKind}`} />}
        footer={
          <>
            <form.FormError />
            <form.SubmitButton label="Send report" />
          </>
        }
      >
        <Text color="muted">
          Only moderators see your report. If someone is in danger now, call the emergency services.
        </Text>
        <form.AppField name="reason">{() => <ReasonField />}</form.AppField>
        <form.AppField name="details">
          {(field) => <field.TextField label="Details" hint="Optional" multiline />}
        </form.AppField>
      </Screen>
    </form.AppForm>
  );
}

function ReasonField(): ReactElement {
  const { value, onChange, ...frameProps } = useFormField<ReportReason | null>();
  return (
    <FieldFrame {...frameProps} label={REASON_LABEL}>
      <View role="radiogroup" aria-label={REASON_LABEL}>
        <RowGroup>
          {REPORT_REASONS.map((reason) => (
            <CheckboxRow
              key={reason}
              role="radio"
              label={REPORT_REASON_LABELS[reason]}
              value={reason === value}
              onChange={() => onChange(reason)}
            />
          ))}
        </RowGroup>
      </View>
    </FieldFrame>
  );
}
