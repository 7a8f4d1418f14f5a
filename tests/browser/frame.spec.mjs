/* global demo */
import { expect, PHONE_ON_ITS_SIDE, SMALL_PHONE, TABLET, test } from './app.mjs';

const overlap = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

async function expectToastClearOf(app, names) {
  const isClear = async (name) => !overlap(await app.box(app.id('toast')), await app.box(app.button(name)));
  for (const name of names) await expect.poll(() => isClear(name), { message: name, timeout: 3000 }).toBe(true);
}

async function showToast(app, page) {
  await page.evaluate(() => demo.services.notices.emit({ title: 'Stop timed out', detail: 'Slow link. '.repeat(20) }));
  await expect(app.id('toast')).toBeInViewport({ ratio: 1 });
}

for (const viewport of [SMALL_PHONE, PHONE_ON_ITS_SIDE, TABLET]) {
  test.describe(`at ${viewport.width} x ${viewport.height}`, () => {
    test.use({ viewport });

    test('there is one whole Stop at any scroll and on every tab', async ({ app, page }) => {
      await app.connect();
      const { x, y } = await app.box(app.button('Open'));
      await page.mouse.move(x, y);
      for (let step = 0; step < 8; step++) {
        await expect(app.button('Stop')).toHaveCount(1);
        await expect(app.button('Stop')).toBeInViewport({ ratio: 1 });
        await page.mouse.wheel(0, 40);
        await page.waitForTimeout(200);
      }
      await app.tab('Config');
      await expect(app.button('Stop')).toBeInViewport({ ratio: 1 });
    });

    test("a toast covers neither Stop, Save nor the connection panel's buttons", async ({ app, page }) => {
      await app.connect();
      await app.tap('Increase setpoint');
      await showToast(app, page);
      await expectToastClearOf(app, ['Stop', 'Save thermostat']);
      await app.tap('Discard thermostat');
      await app.dropLink();
      await expect(app.button('Reconnect')).toBeVisible();
      await showToast(app, page);
      await expectToastClearOf(app, ['Stop', 'Reconnect']);
    });

    test('the tabs and all the words of the connection panel are in view', async ({ app, page }) => {
      await app.connect();
      await app.dropLink();
      await expect(app.text(/last updated/)).toBeInViewport({ ratio: 1 });
      for (const tab of await page.getByRole('tab').all()) await expect(tab).toBeInViewport({ ratio: 1 });
    });
  });
}

test("a double tap on a motor's row sends nothing to the Open that appears under it", async ({ app, page }) => {
  await app.connect();
  const open = await app.box(app.button('Open'));
  await app.tap('Back');
  const row = await app.box(app.button(/^Roof vent,/));
  const [x, y] = [open.x + open.width / 2, Math.max(row.y, open.y) + 4];
  expect(overlap(row, open)).toBe(true);

  // Time stands still between the taps, so that a busy machine cannot stretch the gap.
  await page.clock.pauseAt((await page.evaluate('Date.now()')) + 5000);
  await app.pass(1000);
  await page.mouse.click(x, y);
  await app.pass(450);
  await expect(app.button('Open')).toBeEnabled();
  await page.mouse.click(x + 10, y + 10);
  await app.pass(1000);
  expect(await app.heard()).toEqual([]);
  await page.mouse.click(x, y);
  await app.pass(1000);
  expect(await app.heard()).toEqual([{ cmd: 'open' }]);
});
