import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../icon-button.tsx';
import { palettes, space } from '../tokens.ts';

const MAX_ZOOM_SCALE = 4;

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
        <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={[styles.closeButton, { top: insets.top + space.sm }]}>
          <IconButton icon={X} label="Close" variant="floating" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palettes.dark.background },
  content: { flex: 1 },
  closeButton: { position: 'absolute', right: space.lg },
});
