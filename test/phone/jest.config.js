import { globSync } from 'node:fs';
import path from 'node:path';
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const rootDir = path.resolve(import.meta.dirname, '../..');

/** Name prefixes of the packages that need Expo's Babel preset, for Flow, codegen or `EXPO_OS`. */
const NATIVE_PACKAGES = ['@expo', '@react-native', 'expo', 'react-native'];

/** Name prefixes of the packages that only need their ES modules converted. */
const ES_MODULE_PACKAGES = [
  '@legendapp',
  '@react-navigation',
  '@wuba',
  'echarts',
  'lucide-react-native',
  'standard-navigation',
  'zrender',
];

const BABEL_FILE_PATTERN = '\\.[jt]sx?$';
const OWN_FILE_PATTERN = '^(?!.*/node_modules/).*\\.tsx?$';
const ES_MODULE_FILE_PATTERN = `/node_modules/(${ES_MODULE_PACKAGES.join('|')}).*\\.m?js$`;

// SWC is many times faster than Babel, so it compiles every file that does not need the preset.
const swcTransformer = ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }];

function createBabelTransformer(preset) {
  const [babelJest, options] = preset.transform[BABEL_FILE_PATTERN];
  // Metro names the same engine. Without it, the preset also compiles classes and async functions.
  const caller = { ...options.caller, engine: 'hermes' };
  return [babelJest, { ...options, caller, babelrc: false, configFile: false }];
}

const sharedOptions = {
  rootDir,
  roots: ['<rootDir>/test/phone'],
  cacheDirectory: '<rootDir>/.cache/jest',
};

function createPlatformProject(platform, preset) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/app.test.ts'],
    // The first pattern that matches a file applies.
    transform: {
      [OWN_FILE_PATTERN]: swcTransformer,
      [ES_MODULE_FILE_PATTERN]: swcTransformer,
      [BABEL_FILE_PATTERN]: createBabelTransformer(preset),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: [
      ...globSync(path.join(import.meta.dirname, 'native/*.{ts,tsx}')),
      '<rootDir>/test/phone/support/setup.ts',
    ],
  };
}

export default {
  rootDir,
  globalSetup: '<rootDir>/test/phone/support/global-setup.mjs',
  globalTeardown: '<rootDir>/test/phone/support/global-teardown.mjs',
  // One for each project.
  maxWorkers: 3,
  // The first test of a run also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  // A worker with a large heap needs more than the default 500 ms on a busy machine.
  workerGracefulExitTimeout: 10_000,
  projects: [
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
    {
      ...sharedOptions,
      displayName: 'build',
      testMatch: ['<rootDir>/test/phone/build/*.test.ts'],
      transform: { [OWN_FILE_PATTERN]: swcTransformer },
    },
  ],
};
