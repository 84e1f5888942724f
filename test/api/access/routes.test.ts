import { randomUUID } from 'node:crypto';
import { contract } from '@turnout/domain/api/contract.ts';
import { camelCase, uniqBy } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createMatrix } from './matrix.ts';
import { EVERYONE, SIGNED_OUT, startScenario } from './scenario.ts';

/** Any other code means that the request did not reach an access rule. */
const REFUSAL_CODES = [
  'conflict',
  'forbidden',
  'id-taken',
  'not-found',
  'photo-not-uploaded',
  'sign-in-failed',
];

const scenario = await startScenario();
const { server, users, snapshot } = scenario;
const matrix = createMatrix(scenario);
afterEach(snapshot.revertChanges);
afterAll(server.close);

async function getOutcome({ name, roles, getInput, ignoresOthers }, role) {
  const error = await users[role].api[name](getInput(users[role])).then(
    () => null,
    (error) => error,
  );
  if (error?.code === 'unauthenticated') return error.code;
  const changedRows = contract[name].method === 'GET' ? [] : await snapshot.revertChanges();
  if (!error && (roles.includes(role) || !ignoresOthers)) return 'admitted';

  // A wrong code counts as a guess.
  const changedRow = changedRows.find((row) => !row.startsWith('sign_in_codes'));
  if (changedRow) return `changed ${changedRow}`;
  // The host is also refused for naming themselves, as when they block their own account.
  const isSelfReference = role === 'host' && error?.code === 'invalid-input';
  if (!error || isSelfReference || REFUSAL_CODES.includes(error.code)) return 'refused';
  return `${error.code}: ${error.message}`;
}

function getExpectedOutcome({ name, roles }, role) {
  if (roles.includes(role)) return 'admitted';
  return SIGNED_OUT.includes(role) && !contract[name].isPublic ? 'unauthenticated' : 'refused';
}

test('every endpoint has a row in matrix.ts that admits someone', () => {
  const coveredNames = matrix.filter((row) => row.roles.length > 0).map((row) => row.name);

  expect(Object.keys(contract).filter((name) => !coveredNames.includes(name))).toEqual([]);
});

test.each(matrix)('$name admits only $roles', async (row) => {
  const outcomes = [];
  for (const role of EVERYONE) outcomes.push(`${role}: ${await getOutcome(row, role)}`);

  expect(outcomes).toEqual(EVERYONE.map((role) => `${role}: ${getExpectedOutcome(row, role)}`));
});

describe('a write that names an unknown id', () => {
  const cases = matrix
    .filter(({ name, roles }) => contract[name].method !== 'GET' && roles.length > 0)
    .flatMap(({ name, roles: [role], getInput }) => {
      const input = getInput(users[role]);
      return ['params', 'body'].flatMap((part) =>
        Object.keys(contract[name][part]?.shape ?? {})
          .filter((field) => field === 'id' || field.endsWith('Id'))
          .map((field) => ({ name, role, input, part, field })),
      );
    });

  // A device treats `gone` as success, and removes the change from its outbox.
  test.each(uniqBy(cases, ({ name, field }) => `${name} ${field}`))(
    'does not get `gone` from $name for $field',
    async ({ name, role, input, part, field }) => {
      const changedInput = { ...input, [part]: { ...input[part], [field]: randomUUID() } };

      const [{ reason }] = await Promise.allSettled([users[role].api[name](changedInput)]);

      expect(reason?.code).toBeOneOf([undefined, 'invalid-input', ...REFUSAL_CODES]);
    },
  );
});

describe('a body field that is named after a column, and is not in the contract', async () => {
  const tables = await server.db.introspection.getTables();
  const columnNames = tables.flatMap(({ columns }) => columns.map(({ name }) => camelCase(name)));
  const rows = matrix.filter(({ name, roles }) => contract[name].body?.shape && roles.length > 0);

  test.each(uniqBy(rows, ({ name }) => name))(
    'is ignored by $name',
    async ({ name, roles, getInput }) => {
      const user = users[roles[0]];
      const input = getInput(user);
      const marker = randomUUID();
      const extraNames = columnNames.filter((column) => !(column in contract[name].body.shape));
      const extraFields = Object.fromEntries(extraNames.map((column) => [column, marker]));

      await user.api[name]({ ...input, body: { ...input.body, ...extraFields } });

      expect((await snapshot.revertChanges()).join()).not.toContain(marker);
    },
  );
});
