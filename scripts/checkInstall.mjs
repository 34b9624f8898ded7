// Installs the package outside the checkout, from its tarball and from a git URL of the last commit,
// and uses what each installed command serves.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { startCommand } from '../e2e/command.js';
import { launchChromium } from './chromium.mjs';

const PORT = '8349';
const scratch = mkdtempSync(join(tmpdir(), 'neon-install-'));
const browser = await launchChromium();
const npm = (...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { stdio: ['ignore', 'ignore', 'inherit'] });

async function check(name, source) {
  const folder = join(scratch, name);
  npm('install', '--prefix', folder, '--no-audit', source);
  const command = join(folder, 'node_modules/.bin/neon-sign-workshop');
  const { server, url } = await startCommand(command, PORT, folder);
  try {
    const page = await browser.newPage();
    await page.goto(url);
    await page.getByRole('button', { name: 'Create project' }).click();
    await page.getByLabel('Name', { exact: true }).fill('Motel blade');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Build sheet' }).click();
    await page.waitForURL('**/project/sheet?*');
    await page.reload();
    await page.getByRole('heading', { name: 'Motel blade', level: 2 }).waitFor();
    console.log(`Installed from ${name}: the app saves a project and reloads on its page`);
  } finally {
    server.kill();
    await once(server, 'exit');
  }
}

try {
  npm('pack', '--pack-destination', scratch);
  await check('tarball', join(scratch, readdirSync(scratch)[0]));
  await check('git', `git+${pathToFileURL('.')}`);
} finally {
  await browser.close();
  rmSync(scratch, { recursive: true });
}
