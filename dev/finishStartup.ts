import {runStatement} from './database';
import {loadDemoData} from './demo/loadDemoData';
import {TEST_LOGINS} from './testLogins';
import {developmentStack as stack} from './developmentStack';
import {exitWithError} from './exitWithError';
import {waitUntil} from './waitUntil';

// The first start compiles the server and all of its dependencies.
const STARTUP_TIMEOUT_MS = 30 * 60_000;

async function waitForUrl(url: string): Promise<void> {
  await waitUntil(url, STARTUP_TIMEOUT_MS, () =>
    fetch(url).then(
      response => response.ok,
      () => false,
    ),
  );
}

async function hasDemoData(): Promise<boolean> {
  const emails = Object.values(TEST_LOGINS).map(login => login.email);
  const sql = 'SELECT 1 FROM users WHERE email = ANY($1)';
  return (await runStatement(stack.databaseUrl, sql, [emails])) > 0;
}

function printAddresses(): void {
  const logins = Object.values(TEST_LOGINS).map(
    login => `  ${login.email.padEnd(22)}${login.description}`,
  );
  console.log(
    [
      'Kaha is ready. Ctrl-C stops it.',
      `  Preview  ${stack.previewUrl}`,
      `  Inbox    ${stack.inboxUrl}`,
      `  API      ${stack.apiUrl}`,
      `  Metro    port ${stack.metroPort}`,
      'Sign in with any address, or a test login. The code arrives in the inbox.',
      ...logins,
    ].join('\n'),
  );
}

async function finishStartup(): Promise<void> {
  await Promise.all(
    [`${stack.apiUrl}/ready`, stack.inboxUrl, stack.previewUrl].map(waitForUrl),
  );
  if (!(await hasDemoData())) {
    console.log('Loading the demo data…');
    await loadDemoData(stack);
  }
  printAddresses();
}

finishStartup().catch(exitWithError);
