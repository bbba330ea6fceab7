import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';

// The output is captured first so that a failed build leaves the file intact.
const openApiJson = execFileSync(
  'cargo',
  ['run', '--quiet', '--manifest-path', 'server/Cargo.toml', '--', 'openapi'],
  {stdio: ['ignore', 'pipe', 'inherit'], maxBuffer: 16 * 1024 * 1024},
);
writeFileSync('server/openapi.json', openApiJson);
