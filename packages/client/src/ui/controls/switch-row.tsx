import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ListRow } from '../layout/list-row.tsx';
import { Row } from '../layout/stack.tsx';
import { Switch, type SwitchProps } from './switch.tsx';

interface SwitchRowProps extends SwitchProps {
  hint?: string;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row gap="md">
      {/* The text extends the touch target. Assistive technology operates the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={{ flex: 1 }}
      >
        <ListRow title={label} subtitle={hint} />
      </Pressable>
      <Switch label={label} value={value} onChange={onChange} />
    </Row>
  );
}
