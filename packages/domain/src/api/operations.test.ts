import { expect, test } from 'vitest';
import { contract } from './contract.ts';
import { toOperation } from './endpoint.ts';
import { operations } from './operations.ts';

test('the generated operations match the contract', () => {
  const expected = Object.entries(contract).map(([name, endpoint]) => [
    name,
    toOperation(endpoint),
  ]);

  expect(operations, 'Run `npm run generate:operations`').toEqual(Object.fromEntries(expected));
});
