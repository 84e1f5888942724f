import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { Icon } from '../graphics/icon.tsx';
import { getScaledFont } from '../theme/font-scale.ts';
import { useTheme } from '../theme/theme.ts';
import { space } from '../theme/tokens.ts';
import { useInputStyles } from './input-styles.ts';

export interface InputProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  /** The accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  icon?: LucideIcon;
  /** Drawn inside the box, after the text. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInputInstance>;
}

/** A text box with no visible label. Forms use `TextField`. */
export function Input({
  label,
  onChange,
  icon,
  trailing,
  isInvalid = false,
  style,
  ...props
}: InputProps): ReactElement {
  const styles = useInputStyles();
  const { colors, fontScale } = useTheme();
  const { fontSize } = getScaledFont('body', fontScale);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && (
        <View style={{ marginLeft: space.md, marginRight: -space.xs }}>
          <Icon icon={icon} color="muted" />
        </View>
      )}
      <TextInput
        {...props}
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.text, { fontSize }, style]}
      />
      {trailing}
    </View>
  );
}
