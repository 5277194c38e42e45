import {Client, escapeIdentifier} from 'pg';
import {loadEnvironment} from '../server/src/settings';

// Dev, tests and benchmarks make databases of their own on this server, and never touch the one it names.
const serverUrl =
  loadEnvironment().DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/postgres';

async function onServer(
  sql: string,
  values: string[] = [],
): Promise<number | null> {
  const client = new Client({
    connectionString: serverUrl,
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL cannot be reached at ${client.host}:${client.port} (${error.message || error.code}).\n` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/postgres for a user who may create databases.',
    );
  });
  try {
    return (await client.query(sql, values)).rowCount;
  } finally {
    await client.end();
  }
}

export function databaseUrl(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export async function databaseExists(name: string): Promise<boolean> {
  return (
    (await onServer('SELECT FROM pg_database WHERE datname = $1', [name])) === 1
  );
}

export async function createDatabase(
  name: string,
  template = 'template0',
): Promise<string> {
  await onServer(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)} ENCODING UTF8`,
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  // WITH (FORCE) would fail, for anyone but a superuser, whenever autovacuum is in the database.
  await onServer(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await onServer(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`);
}
