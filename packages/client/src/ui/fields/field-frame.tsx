import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type HostInstance } from 'react-native';
import { Text } from '../text.tsx';
import { space } from '../theme/tokens.ts';
import { ErrorText } from './error-text.tsx';

export interface FieldLabelProps {
  label: string;
  /** Shown below the control while there is no error. */
  hint?: string;
}

interface FieldFrameProps extends FieldLabelProps {
  error?: string;
  /** Makes the frame the focus target, for a control that has no single input. */
  ref?: Ref<HostInstance>;
  children: ReactNode;
}

/** Draws a label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, ref, children }: FieldFrameProps): ReactElement {
  return (
    <View ref={ref} tabIndex={-1} collapsable={false} style={{ gap: space.sm }}>
      <Text variant="detailStrong">{label}</Text>
      {children}
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
