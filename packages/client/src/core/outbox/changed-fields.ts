import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

/** An edit sends only these, so it cannot undo what another device changed meanwhile. */
export function getChangedFields<Fields extends Record<string, unknown>>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  return pickBy(after, (value, name) => !isEqual(value, before[name]));
}
