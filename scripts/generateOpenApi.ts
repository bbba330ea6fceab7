import {execSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {SERVER_COMMAND} from '../dev/stack';

// The output is captured first so that a failed build leaves the file intact.
const openApiJson = execSync(`${SERVER_COMMAND} openapi`, {
  stdio: ['ignore', 'pipe', 'inherit'],
  maxBuffer: 16 * 1024 * 1024,
});
writeFileSync('server/openapi.json', openApiJson);
