// Checks what can be checked without a phone toolchain: autolinking, codegen, and a release
// bundle for each platform, compiled to Hermes bytecode. Writes to build/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const run = (program, args) =>
  execFileSync(program, args.split(' '), {
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: 2 ** 26,
  });
const reactNative = (args) => run(process.execPath, `node_modules/react-native/cli.js ${args}`);

mkdirSync('build', { recursive: true });
const packages = Object.values(JSON.parse(reactNative('config')).dependencies);
run(
  process.execPath,
  'node_modules/react-native/scripts/generate-codegen-artifacts.js -p . -t all -o build/codegen',
);

for (const platform of ['ios', 'android']) {
  const linked = packages.filter(({ platforms }) => platforms[platform]);
  if (linked.length === 0) throw new Error(`Autolinking found nothing for ${platform}.`);
  const [bundle, bytecode] = [`build/${platform}.bundle`, `build/${platform}.hbc`];
  reactNative(
    `bundle --platform ${platform} --dev false --entry-file index.js --bundle-output ${bundle}`,
  );
  run(
    `node_modules/hermes-compiler/hermesc/${HERMESC}`,
    `-O -w -emit-binary -out ${bytecode} ${bundle}`,
  );
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${linked.length} packages autolinked, ${megabytes} MB of bytecode`);
}
