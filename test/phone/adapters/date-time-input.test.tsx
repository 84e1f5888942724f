import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { DateTimeInput } from '../../../apps/phone/src/adapters/date-time-input.tsx';
import { pickDateOrTime, readPicker } from '../support/pickers.ts';

async function renderInput(mode, value) {
  const onChange = jest.fn();
  await render(<DateTimeInput label="Start" mode={mode} value={value} onChange={onChange} />);
  return onChange;
}

test.each([
  ['date', '2027-03-14'],
  ['time', '00:05'],
  ['time', '18:30'],
])('the %s picker opens at %s', async (mode, value) => {
  await renderInput(mode, value);
  expect(await readPicker('Start')).toBe(value);
});

// The device's zone, New York, skips from 02:00 to 03:00 on 14 March 2027.
test.each([
  ['date', '2027-01-01', '2027-03-14'],
  ['date', '2027-07-01', '2027-12-31'],
  ['time', '18:30', '02:30'],
  ['time', '00:00', '23:59'],
])('changing the %s from %s reports %s', async (mode, value, pickedValue) => {
  const onChange = await renderInput(mode, value);
  await pickDateOrTime('Start', pickedValue);
  expect(onChange.mock.calls).toEqual([[pickedValue]]);
});

test('dismissing the picker reports no change', async () => {
  const onChange = await renderInput('date', '2027-03-14');
  await readPicker('Start');
  expect(onChange).not.toHaveBeenCalled();
});
