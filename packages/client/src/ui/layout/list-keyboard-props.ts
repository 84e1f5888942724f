import { Platform, type ScrollViewProps } from 'react-native';

type KeyboardProps = Pick<ScrollViewProps, 'keyboardDismissMode' | 'keyboardShouldPersistTaps'>;

/** Empty in a browser, where LegendList would pass these props to a `div`, which React rejects. */
export function getListKeyboardProps(
  keyboardDismissMode?: KeyboardProps['keyboardDismissMode'],
): KeyboardProps {
  return Platform.OS === 'web' ? {} : { keyboardDismissMode, keyboardShouldPersistTaps: 'handled' };
}
