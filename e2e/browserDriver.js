import { launchChromium } from '../scripts/chromium.mjs';
import { createBrowserApp } from './browserApp';

let browser;

/** Fails each test that logs an error or makes a request outside the page's origin. */
export function driveBrowser(url = process.env.APP_URL) {
  const app = createBrowserApp(() => browser, url);
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async () => {
    await app.close();
    const problems = app.problems.splice(0);
    if (problems.length > 0) throw new Error(problems.join('\n'));
  });
  afterAll(() => browser.close());
  return app;
}
