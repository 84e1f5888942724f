// `SafeAreaProvider` renders nothing until its native view has reported the insets.
import { useEffect } from 'react';
import { View } from 'react-native';
import { installNativeView } from '../support/native-views.ts';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function NativeSafeAreaProvider({ onInsetsChange, ...props }) {
  useEffect(() => onInsetsChange({ nativeEvent: METRICS }), [onInsetsChange]);
  return <View {...props} />;
}

installNativeView('RNCSafeAreaProvider', NativeSafeAreaProvider);
