import { expect, test } from 'vitest';
import { containsSlur } from './slurs.ts';

test.each(['no retards', 'RETARDED', 'r3tard', 'retaaard', 'f@ggots keep out', 'trannies'])(
  '"%s" contains a slur',
  (text) => {
    expect(containsSlur(text)).toBe(true);
  },
);

test.each([
  'Scunthorpe',
  'Penistone',
  'Cockermouth',
  'Fagley',
  "Devil's Dyke",
  'Río Negro',
  'Niamey, Niger',
  'Lagos, Nigeria',
  'Kike García',
  'snigger',
  'fire retardant',
  'je serai en retard',
  'a chink of light',
  'a damn hard hill',
  'https://turnout.example/events/989e3022-f467-4cb4-a307-65c1716d7745',
])('"%s" contains no slur', (text) => {
  expect(containsSlur(text)).toBe(false);
});
