import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenFocused } from '../../platform/screen-focus.ts';

/** Sends Android's back button to `onBack` while it is set, for steps within one screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (!onBack || !isFocused || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isFocused]);
}
