import type * as z from 'zod';

/** What differs from the form as it opened. Only that is sent, so that a colleague's edit to another field survives. */
export function changesFrom<Values, Fields extends object>(
  schema: z.ZodType<Fields, Values>,
  opened: Values,
  fields: Fields,
): Partial<Fields> {
  const before = schema.safeParse(opened).data;
  const isChanged = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before?.[name as keyof Fields]);
  return Object.fromEntries(Object.entries(fields).filter(isChanged)) as Partial<Fields>;
}
