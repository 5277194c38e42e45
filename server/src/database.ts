import {
  Pool,
  TypeOverrides,
  types,
  type PoolClient,
  type PoolConfig,
  type QueryConfig,
  type QueryResult,
  type QueryResultRow,
} from 'pg';

export type Database = Pool;
export type Transaction = PoolClient;
export type Queryable = Pick<Pool, 'query'>;

// Rows come back in the API's own forms: whole numbers, 2027-01-31 and UTC ISO times.
const parseTimestamp: (text: string) => Date = types.getTypeParser(
  types.builtins.TIMESTAMPTZ,
);
const apiTypes = new TypeOverrides();
apiTypes.setTypeParser(types.builtins.INT8, Number);
apiTypes.setTypeParser(types.builtins.DATE, String);
apiTypes.setTypeParser(types.builtins.TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString(),
);

export function openDatabase(
  connectionString: string,
  config?: PoolConfig,
): Database {
  const pool = new Pool({
    connectionString,
    types: apiTypes,
    connectionTimeoutMillis: 10_000,
    ...config,
  });
  // A lost connection fails its own query and the pool replaces it.
  // Left unheard, these events would end the process as well.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export async function requireReachable(db: Queryable): Promise<void> {
  await db.query('SELECT').catch((error: Error & {errors?: Error[]}) => {
    // A host with several addresses fails with an AggregateError, whose own message is empty.
    const causes = (error.errors ?? [error]).map(cause => cause.message);
    throw new Error(
      `The database in DATABASE_URL cannot be reached (${causes.join(', ')}).`,
    );
  });
}

export async function inTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const connection = await db.connect();
  try {
    await connection.query('BEGIN');
    const result = await work(connection);
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    // A rollback fails only on a dead connection, which the first error explains better.
    await connection.query('ROLLBACK').catch(() => {});
    throw error;
  } finally {
    connection.release();
  }
}

const statementNames = new Map<string, string>();

/** For a busy query: each connection parses and plans it once. Its text must not vary with the input. */
export function prepared(text: string, values: unknown[] = []): QueryConfig {
  const name = statementNames.get(text) ?? `statement${statementNames.size}`;
  statementNames.set(text, name);
  return {name, text, values};
}

/** The row of a query that always returns one. */
export function onlyRow<Row extends QueryResultRow>({
  rows,
}: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row) {
    throw new Error('The query returned no row.');
  }
  return row;
}
