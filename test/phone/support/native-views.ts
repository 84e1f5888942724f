import { NativeComponentRegistry } from 'react-native';

const standIns = new Map();

// React Native's preset has already replaced this lookup, with one that returns inert components.
const getInertView = NativeComponentRegistry.get.getMockImplementation();
NativeComponentRegistry.get.mockImplementation((name) => standIns.get(name) ?? getInertView(name));

/** Provides a library's native view. `name` is the argument of its `codegenNativeComponent` call. */
export function installNativeView(name, component) {
  standIns.set(name, component);
}
