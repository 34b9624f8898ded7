// Draws every native icon and launch image from web/icon.svg.
import { readFileSync } from 'node:fs';
import { launchChromium } from './chromium.mjs';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/NeonSignWorkshop/Images.xcassets';
// An adaptive icon is cropped to its middle two thirds.
const ADAPTIVE_SCALE = 0.72;

const browser = await launchChromium();
const page = await browser.newPage();

async function draw(path, size, { markOnly = false, scale = 1 } = {}) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>
    body { margin: 0 }
    svg { display: block; scale: ${scale} }
    #ground { opacity: ${markOnly ? 0 : 1} }
  </style>${readFileSync('web/icon.svg', 'utf8')}`);
  await page.screenshot({ path, omitBackground: markOnly });
}

await draw(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, 1024);
await draw(`${IOS_ASSETS}/LaunchMark.imageset/mark.png`, 576, { markOnly: true });
for (const [name, density] of Object.entries(ANDROID_DENSITIES)) {
  const folder = `android/app/src/main/res/mipmap-${name}`;
  await draw(`${folder}/ic_launcher.png`, 48 * density);
  await draw(`${folder}/ic_launcher_foreground.png`, 108 * density, {
    markOnly: true,
    scale: ADAPTIVE_SCALE,
  });
}
await browser.close();
