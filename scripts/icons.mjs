/** Draws the app icon and the splash and adaptive-icon mark from src/assets/mark.svg. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchBrowser } from './browser.mjs';
import { ROOT } from './toolbox.mjs';

const assets = path.join(ROOT, 'src', 'assets');
const mark = readFileSync(path.join(assets, 'mark.svg'), 'utf8');
const browser = await launchBrowser();
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

for (const [file, background, zoom] of [
  ['icon.png', '#cc0000', 1.45],
  ['mark.png', 'transparent', 1],
]) {
  await page.setContent(
    `<style>body{margin:0;overflow:hidden;background:${background}}svg{display:block;scale:${zoom}}</style>${mark}`,
  );
  await page.screenshot({ path: path.join(assets, file), omitBackground: background === 'transparent' });
}
await browser.close();
