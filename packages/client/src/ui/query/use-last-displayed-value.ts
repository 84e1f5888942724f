import { useState } from 'react';
import { Platform } from 'react-native';
import { useIsScreenFocused } from '../../platform/screen-focus.ts';

/** Follows `value`, except while a browser hides the screen. A phone keeps a covered screen's layout. */
export function useLastDisplayedValue<Value>(value: Value): Value {
  const isDisplayed = useIsScreenFocused() || Platform.OS !== 'web';
  const [displayed, setDisplayed] = useState({ value });
  if (isDisplayed && displayed.value !== value) setDisplayed({ value });
  return displayed.value;
}
