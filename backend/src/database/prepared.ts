import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import { engineOf, type Db, type Engine } from './engine.ts';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * A query that is built once for each engine, for the few that run on every fix: building costs more than running.
 * `build` gets placeholders, so it may pass its arguments on but never look at them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  const slots = new Proxy({}, { get: (_, name: string) => new Slot(name) }) as Values;
  return async (db, values) => {
    const query = (compiled[engineOf(db)] ??= build(db, slots).compile());
    const parameters = query.parameters.map((each) =>
      each instanceof Slot ? values[each.name as keyof Values] : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export type Columns = Record<string, 'text' | 'bigint' | 'double precision'>;

/** A table `given` made from a JSON list of lists. */
export function given(db: Db, json: string, columns: Columns): RawBuilder<unknown> {
  const postgres = engineOf(db) === 'postgres';
  const picks = Object.entries(columns).map(([name, type], index) =>
    sql.raw(`${postgres ? `cast(value ->> ${index} as ${type})` : `value ->> ${index}`} as "${name}"`),
  );
  const rows = postgres ? sql`jsonb_array_elements(${json})` : sql`jsonb_each(${json})`;
  return sql`(select ${sql.join(picks)} from ${rows}) as given`;
}
