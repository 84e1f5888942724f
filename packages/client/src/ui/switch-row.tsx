import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';
import { ListRow } from './list-row.tsx';
import { Row } from './stack.tsx';
import { useTheme } from './theme.ts';
import { palettes } from './tokens.ts';

// react-native-web reads `activeThumbColor` while the switch is on; phones read `thumbColor`.
const THUMB_COLORS = {
  thumbColor: palettes.light.surface,
  activeThumbColor: palettes.light.surface,
};

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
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
      <Switch
        {...THUMB_COLORS}
        // The native switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.fieldBorder, true: colors.accent }}
        ios_backgroundColor={colors.fieldBorder}
        style={{ alignSelf: 'center' }}
      />
    </Row>
  );
}
