/** Takes the pictures under docs/images from the web demo. */
import path from 'node:path';

import { driver, PHONE, TABLET } from '../tests/support/driver.mjs';
import { launchBrowser } from './browser.mjs';
import { exportDemo } from './exportDemo.mjs';
import { installPackages, ROOT, serve } from './toolbox.mjs';

installPackages();
const [server, browser] = [await serve(exportDemo()), await launchBrowser()];
const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 1.5, locale: 'en-GB' });
const app = driver(page, server.url);

async function take(name) {
  await page.waitForTimeout(1200);
  await page.screenshot({ path: path.join(ROOT, 'docs', 'images', `${name}.png`) });
}

await page.clock.install({ time: new Date(2027, 4, 12, 10, 30) });
await app.open();
await app.tap('Add device');
await take('scan');
await app.button(/^Roof vent/).click();
await app.loaded();
await app.toggle('Auto').click();
await app.world({ ambientC: 25.3 });
await app.pass(5000);
await take('dashboard');

await app.pass(8000);
await app.mechanics({ tightPlace: { atPct: 42, widthPct: 8, rise: 0.6 } });
await app.world({ ambientC: 22.6 });
await app.pass(15_000);
await app.tab('Diagnostics');
await app.id('run-2').waitFor();
await app.text('Current along the travel').evaluate((heading) => heading.scrollIntoView());
await take('diagnostics');

await page.setViewportSize(TABLET);
await take('tablet');
await browser.close();
server.close();
