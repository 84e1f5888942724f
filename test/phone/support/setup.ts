import { format } from 'node:util';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The query cache's eviction timers outlive the app, and must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

const consoleError = jest.spyOn(console, 'error');

beforeEach(() => {
  // Real HTTP responses arrive at any time, so state updates outside `act` are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
});

afterEach(async () => {
  await cleanup();
  jest.useRealTimers();
  // React Native reports some faults, such as text outside <Text>, only by logging them.
  expect(consoleError.mock.calls.map((values) => format(...values))).toEqual([]);
});
