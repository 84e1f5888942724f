import { getRandomValues, hash, randomUUID } from 'node:crypto';
import { installExpoModule } from '../support/expo-modules.ts';

installExpoModule('ExpoCrypto', {
  getRandomValues,
  randomUUID,
  digestStringAsync: async (algorithm, text, { encoding }) => hash(algorithm, text, encoding),
});
