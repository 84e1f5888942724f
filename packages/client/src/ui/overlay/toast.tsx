import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../graphics/icon.tsx';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { Text } from '../text.tsx';
import { useEntranceProgress } from '../theme/motion.ts';
import { makeStyles } from '../theme/theme.ts';
import { floatingShadow, radius, sizes, space } from '../theme/tokens.ts';

const DURATIONS_MS = { success: 3000, error: 6000 };

interface ToastProps {
  message: string;
  kind: keyof typeof DURATIONS_MS;
}

type ShowToast = (message: string, kind?: ToastProps['kind']) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a brief message, replacing any earlier one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast() was called outside <OverlayProvider>');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* At the top, a toast is clear of the keyboard, the tab bar, footers and sheets. */}
      <View role="status" style={[styles.region, { top: insets.top + space.sm }]}>
        {toast && <Toast key={toast.message} {...toast} />}
      </View>
    </ToastContext>
  );
}

function Toast({ message, kind }: ToastProps): ReactElement {
  const styles = useStyles();
  const translateY = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [-space.xl, 0],
  });
  useAnnouncement(message);
  return (
    <Animated.View style={[styles.toast, styles[kind], { transform: [{ translateY }] }]}>
      <Icon icon={kind === 'error' ? CircleAlert : CircleCheck} color="surface" />
      <Text variant="detailStrong" color="surface">
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  region: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    boxShadow: floatingShadow,
  },
  success: { backgroundColor: colors.text },
  error: { backgroundColor: colors.danger },
}));
