import { once } from 'es-toolkit';
import { z } from 'zod';

/** A serializer that throws on a response that violates `schema`, and drops undeclared fields. */
export function compileSerializer({
  schema,
}: {
  schema: z.ZodType;
}): (response: unknown) => string {
  const getCompiledSchema = once(() => z.compile(schema));
  return (response) => JSON.stringify(getCompiledSchema().parse(response));
}
