// A Kysely instance whose every query is handed to one function. Kysely's own drivers queue for a connection.
import { Kysely } from 'kysely';

// `execute(sql, parameters)` gives `{ rows, numAffectedRows }`, or a promise of it.
export function kyselyOver(dialect, execute) {
  const connection = { executeQuery: ({ sql, parameters }) => execute(sql, parameters) };
  const driver = { async init() {}, acquireConnection: () => connection, releaseConnection() {} };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => dialect.createAdapter(),
      createQueryCompiler: () => dialect.createQueryCompiler(),
      createIntrospector: (db) => dialect.createIntrospector(db),
    },
  });
}
