// Jest evaluates every module again for each test file, and React Native with the app is thousands
// of modules. So the files in `adapters/` and `flows/` run as one, each in its own `describe` block.
import { globSync } from 'node:fs';
import { describe, jest } from '@jest/globals';

const testFiles = globSync('{adapters,flows}/*.test.{ts,tsx}', { cwd: __dirname }).sort();

describe.each(testFiles)('%s', (testFile) => {
  jest.requireActual(`./${testFile}`);
});
