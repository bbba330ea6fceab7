import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundle';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const TOOLING_MODULE_PATTERN =
  /^(dev|e2e|scripts|test)\/|^src\/.*\.test\.tsx?$|^node_modules\/(msw|react-dom|react-native-web)\//;
// The test logins' domain, and the address of the development server.
const TOOLING_STRINGS = ['@demo.kaha.test', 'http://localhost:8080'];

// These bundles are only checked, so without a real address they get a reserved one.
process.env.KAHA_API_URL ??= 'https://api.kaha.invalid';

function buildBundle(platform: string, bundlePath: string): void {
  const args = [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a native release build: hermesc does not need minified input.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync(process.execPath, args, {stdio: 'inherit'});
}

function assertNoTooling(bundlePath: string): void {
  const code = readFileSync(bundlePath, 'utf8');
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const findings = [
    ...sourceMap.sources
      .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
      .filter(source => TOOLING_MODULE_PATTERN.test(source)),
    ...TOOLING_STRINGS.filter(text => code.includes(text)),
  ];
  if (findings.length > 0) {
    throw new Error(
      `${bundlePath} contains development code: ${findings.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string): void {
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const args = [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ];
  execFileSync(hermesc, args, {stdio: 'inherit'});
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  buildBundle(platform, bundlePath);
  assertNoTooling(bundlePath);
  compileBytecode(bundlePath);
  console.log(`Compiled ${bundlePath}.hbc`);
}
