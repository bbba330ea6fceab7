import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {
  getSiblingDatabaseUrl,
  recreateDatabase,
  runStatement,
} from '../dev/database';
import {exitWithError} from '../dev/exitWithError';

const MIGRATION_DIRECTORY = 'server/migrations';
const QUERY_DIRECTORY = 'server/.sqlx';
const STAGING_DIRECTORY = path.resolve('build/sqlx');

async function createMigratedDatabase(): Promise<string> {
  const databaseUrl = getSiblingDatabaseUrl('kaha_sqlx');
  await recreateDatabase(databaseUrl);
  for (const fileName of fs.readdirSync(MIGRATION_DIRECTORY).sort()) {
    await runStatement(
      databaseUrl,
      fs.readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'),
    );
  }
  return databaseUrl;
}

/** The query macros write their metadata to SQLX_OFFLINE_DIR as they expand. */
async function generateQueryMetadata(): Promise<void> {
  const databaseUrl = await createMigratedDatabase();
  fs.rmSync(STAGING_DIRECTORY, {recursive: true, force: true});
  fs.mkdirSync(STAGING_DIRECTORY, {recursive: true});
  // A newer build script makes cargo expand the macros of every target again.
  fs.utimesSync('server/build.rs', new Date(), new Date());
  execFileSync(
    'cargo',
    ['check', '--all-targets', '--manifest-path', 'server/Cargo.toml'],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        SQLX_OFFLINE: 'false',
        SQLX_OFFLINE_DIR: STAGING_DIRECTORY,
      },
    },
  );
  fs.rmSync(QUERY_DIRECTORY, {recursive: true, force: true});
  fs.renameSync(STAGING_DIRECTORY, QUERY_DIRECTORY);
}

generateQueryMetadata().catch(exitWithError);
