// Jest evaluates every module again for each test file, and React Native with the app is thousands
// of modules. So these files run as one, each in its own `describe` block.
import { globSync } from 'node:fs';
import { describe, jest } from '@jest/globals';
import { Platform } from 'react-native';

const testFiles = globSync(`{adapters,flows,${Platform.OS}-only}/*.test.{ts,tsx}`, {
  cwd: __dirname,
}).sort();

describe.each(testFiles)('%s', (testFile) => {
  jest.requireActual(`./${testFile}`);
});
