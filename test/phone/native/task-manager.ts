import { beforeEach } from '@jest/globals';
import { installExpoModule } from '../support/expo-modules.ts';

const EVENT_NAME = 'TaskManager.executeTask';

/** The options of each task that the system would run, by task name. */
export const registeredTasks = new Map();

const resolversByEventId = new Map();
let nextEventId = 0;

const nativeModule = installExpoModule('ExpoTaskManager', {
  // With this, `LegacyEventEmitter` listens on the module itself, as it does on a device.
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME,
  isTaskRegisteredAsync: async (taskName) => registeredTasks.has(taskName),
  unregisterTaskAsync: async (taskName) => void registeredTasks.delete(taskName),
  notifyTaskFinishedAsync: async (_taskName, { eventId, result }) =>
    resolversByEventId.get(eventId)(result),
});

/** Runs a registered task as the system does, and resolves with its result once it has finished. */
export function executeTask(taskName, { data = null, error = null } = {}) {
  if (!registeredTasks.has(taskName)) throw new Error(`Task ${taskName} is not registered`);
  const eventId = nextEventId++;
  return new Promise((resolve) => {
    resolversByEventId.set(eventId, resolve);
    nativeModule.emit(EVENT_NAME, { data, error, executionInfo: { eventId, taskName } });
  });
}

beforeEach(() => registeredTasks.clear());
