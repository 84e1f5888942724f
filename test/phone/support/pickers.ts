import { TZDate } from '@date-fns/tz';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { openDialogs } from '../native/date-time-picker.ts';

/** Returns what the native picker shows, as a date in the zone that the app gave it. */
async function openPicker(label) {
  if (Platform.OS === 'ios') {
    const picker = await screen.findByLabelText(label);
    const { mode, date, timeZoneName } = picker.props;
    return {
      mode,
      date: new TZDate(date, timeZoneName),
      confirm: (timestamp) => fireEvent(picker, 'change', { nativeEvent: { timestamp } }),
      dismiss: () => fireEvent(picker, 'pickerDismiss'),
    };
  }
  await userEvent.press(await screen.findByRole('button', { name: label }));
  const { options, close } = openDialogs.pop();
  return {
    mode: options.mode,
    date: new TZDate(options.value, options.timeZoneName),
    confirm: (timestamp) =>
      act(async () => close({ action: `${options.mode}SetAction`, timestamp })),
    dismiss: () => act(async () => close({ action: 'dismissedAction' })),
  };
}

/** Chooses `value`, `yyyy-MM-dd` or `HH:mm`. As on a device, the other half of the instant is kept. */
export async function pickDateOrTime(label, value) {
  const { mode, date, confirm } = await openPicker(label);
  if (mode === 'date') {
    const [year, month, day] = value.split('-').map(Number);
    date.setFullYear(year, month - 1, day);
  } else {
    date.setHours(...value.split(':').map(Number));
  }
  await confirm(date.getTime());
}

/** Opens the picker, reads its selection and dismisses it. */
export async function readPicker(label) {
  const { mode, date, dismiss } = await openPicker(label);
  await dismiss();
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
