import {Client, DatabaseError, escapeIdentifier} from 'pg';

const DUPLICATE_DATABASE_CODE = '42P04';

/** The development database. Tests create their own on the same server. */
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/kaha_dev';

export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

/** Runs one statement on a new connection and returns its row count. */
export async function runStatement(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<number> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${cause.message || cause.code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/kaha_dev.',
    );
  });
  try {
    return (await client.query(sql, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template1',
): Promise<void> {
  try {
    await runStatement(
      getSiblingDatabaseUrl('postgres'),
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE ${escapeIdentifier(templateName)}`,
    );
  } catch (error) {
    if (
      !(error instanceof DatabaseError) ||
      error.code !== DUPLICATE_DATABASE_CODE
    ) {
      throw error;
    }
  }
}

export async function recreateDatabase(
  databaseUrl: string,
  templateName?: string,
): Promise<void> {
  await runStatement(
    getSiblingDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
  await createDatabaseIfMissing(databaseUrl, templateName);
}
