import { statSync } from 'node:fs';
import path from 'node:path';
import { InvalidArgumentError } from '@commander-js/extra-typings';
import { idSchema } from '@turnout/domain/validation/id.ts';

/** npm runs scripts in the project's root, and puts the operator's own directory in `INIT_CWD`. */
export function resolveOperatorPath(text: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', text);
}

export function parseFilePath(text: string): string {
  const filePath = resolveOperatorPath(text);
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new InvalidArgumentError(`There is no file at ${filePath}.`);
  return filePath;
}

export function parseId(text: string): string {
  const { data: id } = idSchema.safeParse(text);
  if (!id) throw new InvalidArgumentError('Expected a UUID.');
  return id;
}

export function parsePositiveInteger(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}
