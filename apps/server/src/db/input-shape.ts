import { isPlainObject, mapValues } from 'es-toolkit';

/** A value that a statement's builder receives as it is, and may branch on. */
export type ShapeValue = boolean | null | undefined;

/** Inputs with the same shape share a statement's SQL. */
export function describeShape(value: unknown): string {
  if (isShapeValue(value)) return String(value);
  if (!isPlainObject(value)) return '?';
  const fields = Object.entries(value).map(([key, field]) => `${key}:${describeShape(field)}`);
  return `{${fields.join()}}`;
}

/** Replaces each value that is not part of the shape. */
export function mapParameters(
  value: unknown,
  mapParameter: (path: string[], parameter: unknown) => unknown,
  path: string[] = [],
): unknown {
  if (isShapeValue(value)) return value;
  if (!isPlainObject(value)) return mapParameter(path, value);
  return mapValues(value, (field, key) =>
    mapParameters(field, mapParameter, [...path, String(key)]),
  );
}

function isShapeValue(value: unknown): value is ShapeValue {
  return value === null || value === undefined || typeof value === 'boolean';
}
