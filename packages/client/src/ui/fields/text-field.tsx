import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../controls/icon-button.tsx';
import { Text } from '../text.tsx';
import { sizes, space } from '../theme/tokens.ts';
import { FieldFrame, type FieldLabelProps } from './field-frame.tsx';
import { Input, type InputProps } from './input.tsx';

export interface TextFieldProps
  extends FieldLabelProps, Omit<InputProps, 'trailing' | 'isInvalid' | 'style'> {
  error?: string;
  /** Shown after the value, such as "kg". */
  unit?: string;
}

/** It takes `TextInput`'s props. `secureTextEntry` adds a button that reveals the password. */
export function TextField({ hint, error, unit, ...props }: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      {props.secureTextEntry ? (
        <PasswordInput {...props} isInvalid={Boolean(error)} />
      ) : (
        <Input
          {...props}
          isInvalid={Boolean(error)}
          // iOS scrolls a multiline field above the keyboard only if it does not scroll itself.
          scrollEnabled={props.multiline ? false : undefined}
          style={props.multiline && { minHeight: sizes.textArea, verticalAlign: 'top' }}
          trailing={
            unit ? (
              <Text color="muted" style={{ marginRight: space.md }}>
                {unit}
              </Text>
            ) : null
          }
        />
      )}
    </FieldFrame>
  );
}

function PasswordInput(props: InputProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Input
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          variant="muted"
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
