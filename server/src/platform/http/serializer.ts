import fastJson, { type Schema } from 'fast-json-stringify';
import * as z from 'zod';

/**
 * The library picks a branch of `anyOf` by validating the value: that is slow,
 * and would fail on an extra field where it should drop it.
 */
function simplify({
  jsonSchema,
}: {
  jsonSchema: z.core.JSONSchema.BaseSchema;
}): void {
  if (jsonSchema.additionalProperties === false) {
    delete jsonSchema.additionalProperties;
  }
  const [value, other, ...more] = jsonSchema.anyOf ?? [];
  if (value?.type && other?.type === 'null' && !more.length) {
    delete jsonSchema.anyOf;
    Object.assign(jsonSchema, value, { nullable: true });
  }
}

/** Writes the schema's fields and no other. Compiled on first use. */
export function serializerFor(schema: z.ZodType): (body: unknown) => string {
  let write: ((body: unknown) => string) | undefined;
  return (body) => {
    write ??= fastJson(
      z.toJSONSchema(schema, {
        target: 'draft-7',
        override: simplify,
      }) as Schema
    );
    return write(body);
  };
}
