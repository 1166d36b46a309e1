import type { Expression, SqlBool } from 'kysely';
import { sql } from 'kysely';
import { v7 } from 'uuid';
import { engineOf, type Db } from '../database/engine.ts';

/** What every query of company data takes, so that none can leave the company out. */
export interface Scope {
  db: Db;
  companyId: string;
}

/** Ids rise with time, which keeps inserts at the end of an index. */
export const newId = (): string => v7();

/**
 * One company's writes take turns, so that a rule never judges a state that another request is changing.
 * SQLite has one writer anyway. Fixes lock only their own trail.
 */
export function inCompanyTransaction<Result>(scope: Scope, work: (scope: Scope) => Promise<Result>): Promise<Result> {
  return scope.db.transaction().execute(async (db) => {
    if (engineOf(db) === 'postgres') {
      await db.selectFrom('companies').select('id').where('id', '=', scope.companyId).forNoKeyUpdate().execute();
    }
    return work({ db, companyId: scope.companyId });
  });
}

/** One parameter whatever the length, so that the statement is prepared once and meets no limit. */
export function isAmong(db: Db, column: string, values: readonly (string | number)[]): Expression<SqlBool> {
  return engineOf(db) === 'postgres'
    ? sql<SqlBool>`${sql.ref(column)} = any(${values})`
    : sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * The company's test for rows already picked by key. The plus keeps SQLite from choosing an index that starts with the
 * company, which would read all of the company's rows.
 */
export function belongsTo({ db, companyId }: Scope, table: string): Expression<SqlBool> {
  return sql<SqlBool>`${sql.raw(engineOf(db) === 'sqlite' ? '+' : '')}${sql.ref(`${table}.companyId`)} = ${companyId}`;
}

export function readConsistently<Result>(db: Db, read: (db: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(read);
}
