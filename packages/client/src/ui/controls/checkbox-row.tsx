import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../graphics/icon.tsx';
import { ListRow } from '../layout/list-row.tsx';
import { makeStyles } from '../theme/theme.ts';
import { radius, sizes } from '../theme/tokens.ts';
import { Touchable } from './touchable.tsx';

interface CheckboxRowProps {
  label: string;
  hint?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  /** `radio` draws a circle, for one of several exclusive rows. */
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
}

export function CheckboxRow({
  label,
  hint,
  leading,
  value,
  onChange,
  role = 'checkbox',
  isDisabled,
}: CheckboxRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={label}
        subtitle={hint}
        leading={leading}
        trailing={
          <View style={[styles.indicator, styles[role], value && styles.checked]}>
            {value && <Icon icon={Check} size="small" color="onAccent" />}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  indicator: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  checkbox: { borderRadius: radius.small },
  radio: { borderRadius: radius.full },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
