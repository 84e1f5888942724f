import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type HostInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../theme/font-scale.ts';
import { useTheme } from '../theme/theme.ts';
import { space } from '../theme/tokens.ts';
import { Panel, type PanelProps } from './panel.tsx';

// While a browser's modal fades, it ignores Escape and passes presses to the page below it.
const ANIMATION_TYPE = Platform.OS === 'web' ? 'none' : 'fade';

interface ModalFrameProps extends PanelProps {
  /** The accessible name of the dialog. */
  label: string;
  isOpen: boolean;
  /** Called for a press on the scrim, Escape, and Android's Back. */
  onClose: () => void;
  onOpened?: () => void;
  /** Called when the dismissal has finished. iOS can present another modal only after that. */
  onClosed?: () => void;
}

/** The modal window behind sheets and dialogs: a scrim, and a panel clear of the keyboard. */
export function ModalFrame({
  label,
  placement,
  isFullHeight,
  isOpen,
  onClose,
  onOpened,
  onClosed,
  children,
}: ModalFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  // Android has no `onDismiss`, but every platform unmounts the content when dismissal finishes.
  const [content, setContent] = useState<HostInstance | null>(null);
  const isPresented = content !== null;
  const notifyOpened = useEffectEvent(() => onOpened?.());
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (!isPresented) return;
    notifyOpened();
    return () => notifyClosed();
  }, [isPresented]);

  return (
    <Modal
      aria-label={label}
      visible={isOpen}
      onRequestClose={onClose}
      animationType={ANIMATION_TYPE}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, backgroundColor: colors.scrim }}
      >
        <View
          ref={setContent}
          onAccessibilityEscape={onClose}
          style={[styles.area, styles[placement], { paddingTop: insets.top + space.xl }]}
        >
          <Panel placement={placement} isFullHeight={isFullHeight}>
            {/* A button in a header or footer may own this modal. */}
            <MaxFontScaleContext value={Infinity}>
              {/* A browser's modal must record its opener before an `autoFocus` input mounts. */}
              {isPresented && children}
            </MaxFontScaleContext>
          </Panel>
          <Backdrop onPress={onClose} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const style = [StyleSheet.absoluteFill, styles.backdrop];
  // In a browser a `Pressable` can always take the focus, and the modal's focus trap would give it.
  if (Platform.OS === 'web') return <View onClick={onPress} style={style} />;
  return <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onPress} style={style} />;
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', zIndex: 0 },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', padding: space.xl },
  backdrop: { zIndex: -1 },
});
