import { isPlainObject } from 'es-toolkit';
import * as fc from 'fast-check';
import { createBadValueArbitrary } from './bad-values.ts';

/** The path and value of everything in `value`, itself included. */
export function listNodes(value, path = []) {
  const children = isPlainObject(value) || Array.isArray(value) ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

/** Copies of `validInput` in which one or two of `nodes` hold a bad value. */
export function createMutationArbitrary(validInput, nodes = listNodes(validInput)) {
  const mutation = fc.oneof(
    ...nodes.map(({ path, value }) =>
      createBadValueArbitrary(value).map((badValue) => ({ path, badValue })),
    ),
  );
  return fc
    .array(mutation, { minLength: 1, maxLength: 2 })
    .map((mutations) =>
      mutations.reduce(
        (input, { path, badValue }) => replaceValue(input, path, badValue),
        validInput,
      ),
    );
}

function replaceValue(target, [key, ...restPath], newValue) {
  if (key === undefined) return newValue;
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = replaceValue(copy[key], restPath, newValue);
  return copy;
}
