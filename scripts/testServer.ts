import {spawnSync} from 'node:child_process';
import {createDatabaseIfMissing, getSiblingDatabaseUrl} from '../dev/database';
import {exitWithError} from '../dev/exitWithError';

/** `#[sqlx::test]` keeps its bookkeeping in this database and creates one more for each test. */
async function runServerTests(): Promise<void> {
  const databaseUrl = getSiblingDatabaseUrl('kaha_test');
  await createDatabaseIfMissing(databaseUrl);
  const {status, error} = spawnSync(
    'cargo',
    ['test', '--manifest-path', 'server/Cargo.toml', ...process.argv.slice(2)],
    {stdio: 'inherit', env: {...process.env, DATABASE_URL: databaseUrl}},
  );
  if (error) {
    throw error;
  }
  process.exitCode = status ?? 1;
}

runServerTests().catch(exitWithError);
