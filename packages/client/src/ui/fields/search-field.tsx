import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../controls/icon-button.tsx';
import { Input, type InputProps } from './input.tsx';

export function SearchField(props: Omit<InputProps, 'icon' | 'trailing'>): ReactElement {
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
      icon={Search}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="muted"
            icon={X}
            label="Clear search"
            onPress={() => props.onChange('')}
          />
        )
      }
    />
  );
}
