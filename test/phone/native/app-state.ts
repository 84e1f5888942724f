// React Native's Jest preset makes `currentState` a mock function instead of a state.
import { AppState } from 'react-native';

AppState.currentState = 'active';
