// `SafeAreaProvider` renders nothing until its native view has reported the insets.
import { jest } from '@jest/globals';
import { useEffect } from 'react';
import { View } from 'react-native';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function NativeSafeAreaProvider({ onInsetsChange, ...props }) {
  useEffect(() => onInsetsChange({ nativeEvent: METRICS }), [onInsetsChange]);
  return <View {...props} />;
}

jest.doMock('react-native-safe-area-context/lib/commonjs/specs/NativeSafeAreaProvider', () => ({
  __esModule: true,
  default: NativeSafeAreaProvider,
}));
