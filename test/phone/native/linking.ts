// React Native's Jest preset replaces `Linking` with mock functions. This gives them behaviour.
import { beforeEach } from '@jest/globals';
import { DeviceEventEmitter, Linking } from 'react-native';

Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener),
);

/** Sets the link that the next launch starts from. */
export function setInitialUrl(url) {
  Linking.getInitialURL.mockResolvedValue(url);
}

/** Delivers a link to the running app. */
export function emitUrl(url) {
  DeviceEventEmitter.emit('url', { url });
}

beforeEach(() => setInitialUrl(null));
