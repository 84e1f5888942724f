import { getRandomValues, randomUUID } from 'node:crypto';
import { installExpoModule } from '../support/expo-modules.ts';

installExpoModule('ExpoCrypto', { getRandomValues, randomUUID });
