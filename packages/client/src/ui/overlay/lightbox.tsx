import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/icon-button.tsx';
import { palettes, space } from '../theme/tokens.ts';
import { ZoomView } from './zoom-view.tsx';

interface LightboxProps {
  /** The accessible name of the dialog. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Shows a photo over the whole window, on a dark ground in both colour schemes. */
export function Lightbox({ label, onClose, children }: LightboxProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      onRequestClose={onClose}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <StatusBar style="light" />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <ZoomView>{children}</ZoomView>
        <View style={[styles.closeButton, { top: insets.top + space.sm }]}>
          <IconButton icon={X} label="Close" variant="floating" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palettes.dark.background },
  closeButton: { position: 'absolute', right: space.lg },
});
