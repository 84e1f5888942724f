// Android's picker dialogs. On iOS the picker is a host component, which the preset renders as it is.
import { beforeEach } from '@jest/globals';
import { NativeModules } from 'react-native';

/** Each open dialog as `{ options, close }`, where `close` takes the dialog's result. */
export const openDialogs = [];

function createDialogModule(mode) {
  return {
    open: (options) =>
      new Promise((close) => openDialogs.push({ options: { ...options, mode }, close })),
  };
}

Object.assign(NativeModules, {
  RNCDatePicker: createDialogModule('date'),
  RNCTimePicker: createDialogModule('time'),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

beforeEach(() => {
  openDialogs.length = 0;
});
