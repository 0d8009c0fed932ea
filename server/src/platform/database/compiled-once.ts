import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from '.';

/**
 * For a query that runs hundreds of times a second: it is built once, around stand-ins for its
 * values. So `build` may use them only as parameters of `sql`, and must depend on nothing else.
 */
export function compiledOnce<Values extends unknown[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
) {
  const standIns: unknown[] = Array.from({ length: build.length - 1 }, () => ({}));
  let query: CompiledQuery<Row> | undefined;
  return async (db: Db, ...values: Values): Promise<Row[]> => {
    query ??= build(db, ...(standIns as Values)).compile();
    const parameters = query.parameters.map(value =>
      standIns.includes(value) ? values[standIns.indexOf(value)] : value,
    );
    const { sql, query: node, queryId } = query;
    return (await db.executeQuery<Row>({ sql, query: node, queryId, parameters })).rows;
  };
}
