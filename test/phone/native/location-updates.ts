// The part of expo-location's native side that registers a background task.
import { requireNativeModule } from 'expo-modules-core';
import { AppState, Platform } from 'react-native';
import { deviceLocation } from './location.ts';
import { registeredTasks } from './task-manager.ts';

const nativeModule = requireNativeModule('ExpoLocation');

Object.assign(nativeModule, {
  hasServicesEnabledAsync: async () => deviceLocation.areServicesEnabled,
  hasStartedLocationUpdatesAsync: async (taskName) => registeredTasks.has(taskName),
  async startLocationUpdatesAsync(taskName, options) {
    const { granted } = await nativeModule.getForegroundPermissionsAsync();
    if (!granted) throw new Error('Not authorized to use location services');
    if (Platform.OS === 'ios' && !deviceLocation.areServicesEnabled) {
      throw new Error('Location services are disabled');
    }
    if (Platform.OS === 'android' && !options.foregroundService) {
      throw new Error('Not authorized to use background location services');
    }
    if (Platform.OS === 'android' && AppState.currentState !== 'active') {
      throw new Error('A foreground service cannot be started from the background');
    }
    registeredTasks.set(taskName, options);
  },
  async stopLocationUpdatesAsync(taskName) {
    if (!registeredTasks.delete(taskName)) throw new Error(`Task ${taskName} is not registered`);
  },
});
