import concurrently from 'concurrently';
import {createDatabaseIfMissing} from './database';
import {developmentStack as stack} from './developmentStack';
import {exitWithError} from './exitWithError';
import {SERVER_COMMAND} from './stack';

async function startProcesses(): Promise<void> {
  await createDatabaseIfMissing(stack.databaseUrl);
  const appVariables = {KAHA_API_URL: process.env.KAHA_API_URL ?? stack.apiUrl};
  const {result} = concurrently(
    [
      {name: 'server', command: SERVER_COMMAND, env: stack.serverVariables},
      {name: 'inbox', command: stack.inboxCommand},
      {
        name: 'metro',
        command: `react-native start --no-interactive --host 127.0.0.1 --port ${stack.metroPort}`,
        env: appVariables,
      },
      {
        name: 'preview',
        command: `vite dev --config dev/vite.config.mts --port ${stack.previewPort}`,
        env: {KAHA_API_URL: stack.apiUrl},
      },
      {name: 'kaha', command: 'tsx dev/finishStartup.ts'},
    ],
    {killOthersOn: 'failure', prefixColors: 'auto'},
  );
  // concurrently has already printed which command failed.
  await result.catch(() => process.exit(1));
}

startProcesses().catch(exitWithError);
