// React Native's Jest preset makes `currentState` a mock function instead of a state.
import { beforeEach } from '@jest/globals';
import { AppState } from 'react-native';

beforeEach(() => {
  AppState.currentState = 'active';
});
