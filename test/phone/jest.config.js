import { globSync } from 'node:fs';
import path from 'node:path';
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const rootDir = path.resolve(import.meta.dirname, '../..');
const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that publish ES modules, JSX or Flow, which Jest must compile. */
const UNCOMPILED_PACKAGES = [
  '@expo',
  '@legendapp',
  '@react-native',
  '@react-navigation',
  '@wuba',
  'echarts',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'zrender',
];

const sharedOptions = {
  rootDir,
  roots: ['<rootDir>/test/phone'],
  cacheDirectory: '<rootDir>/.cache/jest',
};

function createTransform(preset) {
  const [babelJest, options] = preset.transform[SOURCE_FILE_PATTERN];
  const transformer = [
    babelJest,
    { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return { [SOURCE_FILE_PATTERN]: transformer, '\\.mjs$': transformer };
}

function createPlatformProject(platform, preset) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/{adapters,flows}/*.test.{ts,tsx}'],
    transform: createTransform(preset),
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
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
  maxWorkers: 2,
  // The first test of a run also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
    {
      ...sharedOptions,
      displayName: 'build',
      testMatch: ['<rootDir>/test/phone/build/*.test.ts'],
      transform: createTransform(iosPreset),
    },
  ],
};
