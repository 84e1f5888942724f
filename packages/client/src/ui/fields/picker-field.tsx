import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, Ref } from 'react';
import type { HostInstance } from 'react-native';
import { Touchable } from '../controls/touchable.tsx';
import { Icon } from '../graphics/icon.tsx';
import { Text } from '../text.tsx';
import { space } from '../theme/tokens.ts';
import { FieldFrame, type FieldLabelProps } from './field-frame.tsx';
import { useInputStyles } from './input-styles.ts';

interface PickerFieldProps extends FieldLabelProps {
  /** The chosen value as text. `placeholder` shows while it is empty. */
  valueText: string | undefined;
  placeholder: string;
  icon?: LucideIcon;
  error?: string;
  onPress: () => void;
  ref?: Ref<HostInstance>;
}

/** A field whose value is chosen elsewhere, usually in a `Sheet` that `onPress` opens. */
export function PickerField({
  label,
  hint,
  valueText,
  placeholder,
  icon,
  error,
  onPress,
  ref,
}: PickerFieldProps): ReactElement {
  const styles = useInputStyles();
  const text = valueText || placeholder;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        ref={ref}
        label={`${label}: ${text}`}
        onPress={onPress}
        style={[
          styles.box,
          { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <Text color={valueText ? 'text' : 'muted'} style={{ flex: 1 }}>
          {text}
        </Text>
        <Icon icon={ChevronRight} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}
