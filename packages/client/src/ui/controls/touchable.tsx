import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  type HostInstance,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { makeStyles } from '../theme/theme.ts';
import { opacity, radius, sizes } from '../theme/tokens.ts';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress' | 'onLongPress'
> {
  /** Neither callback receives the event, so a function with optional parameters is safe here. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** The accessible name. Omit it when the text inside is the name, as in a card or a row. */
  label?: string;
  isDisabled?: boolean;
  /** Ignores presses, without the disabled look. */
  isBusy?: boolean;
  style?: ViewProps['style'];
  ref?: Ref<HostInstance>;
  children: ReactNode;
}

/** The base of every control: a target of at least 44 points with press, hover and focus feedback. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  isBusy = false,
  style,
  onPress,
  onLongPress,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  // react-native-web presses only buttons on Space. Phones press every focused control.
  const needsSpaceHandler = Platform.OS === 'web' && ['radio', 'checkbox', 'switch'].includes(role);

  // A browser takes the focus from a disabled button, so a busy one only ignores presses.
  const isBusyInBrowser = isBusy && Platform.OS === 'web';

  const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    if (!event.nativeEvent.repeat && !isDisabled && !isBusy) onPress?.();
  };

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || (isBusy && !isBusyInBrowser)}
      onPress={isBusy ? undefined : () => onPress?.()}
      onLongPress={onLongPress && (() => onLongPress())}
      onKeyDown={needsSpaceHandler ? pressOnSpace : undefined}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        styles.target,
        style,
        isHovered && styles.hovered,
        pressed && styles.pressed,
        isBusyInBrowser && styles.busy,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.control,
    outlineColor: colors.accent,
    // The gap keeps the ring visible around a control that is filled with the accent.
    outlineOffset: sizes.focusRing,
  },
  // Opacity would lower the contrast of the text.
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: opacity.pressed },
  busy: { pointerEvents: 'none' },
  disabled: { opacity: opacity.disabled },
}));
