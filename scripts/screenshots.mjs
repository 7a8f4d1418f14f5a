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
await app.tap(/^Roof vent/);
await app.loaded();
await app.press(app.toggle('Auto'));
await app.world({ ambientC: 25.3 });
await app.pass(5000);
await take('dashboard');

await app.connect('', 'Coop door');
await app.tab('Diagnostics');
await app.run('Close', 9000);
await app.run('Open', 22_000);
await app.run('Close', 22_000);
await take('diagnostics');

await page.setViewportSize(TABLET);
await take('tablet');
await browser.close();
server.close();
