/* global demo */
import { expect, TABLET, test } from './app.mjs';

async function openWithSaved(app, page, count) {
  await app.open(`?motors=${count}`);
  await page.evaluate(() => {
    const records = demo.motors.map(({ id, name }) => ({ id, nickname: name, advertisedName: name }));
    localStorage.setItem('demo-devices', JSON.stringify(records));
  });
  await page.reload();
  await expect(app.button(/^Roof vent, In range/)).toBeVisible();
  // The rows get their swipes just after they are shown.
  await app.pass(500);
}

async function swipe(app, page, row, distance) {
  const { x, y, width } = await app.box(row);
  await page.mouse.move(x + width - 10, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width - 10 - distance, y + 30, { steps: 12 });
  await page.mouse.up();
  // Long enough for the row to come to rest, open or closed.
  await page.waitForTimeout(1000);
}

test('a swipe opens one row at a time, and a tap closes it without connecting', async ({ app, page }) => {
  await openWithSaved(app, page, 3);
  const [vent, door] = [app.button(/^Roof vent, /), app.button(/^Coop door, /)];
  await swipe(app, page, vent, 250);
  await expect(app.button('Rename Roof vent')).toBeVisible();
  await swipe(app, page, door, 250);
  await expect(app.button('Rename Coop door')).toBeVisible();
  await expect(app.text('Rename')).toHaveCount(1);
  await expect(vent).toBeInViewport({ ratio: 1 });

  await page.mouse.click(20, (await app.box(door)).y + 30);
  await expect(app.text('Rename')).toHaveCount(0);
  expect(await page.evaluate('demo.radio.connectedDevices.length')).toBe(0);
  await swipe(app, page, vent, 250);
  await app.tap('Forget Roof vent');
  await expect(app.dialog()).toContainText('Forget Roof vent?');
});

test('a row that was swiped open still works after scrolling away and back', async ({ app, page }) => {
  await openWithSaved(app, page, 30);
  const row = app.button(/^Roof vent, In range/);
  await swipe(app, page, row, 250);
  await expect(app.button('Rename Roof vent')).toBeVisible();

  await page.mouse.wheel(0, 5000);
  await expect(app.button(/^Vent 30, /)).toBeInViewport();
  await expect(app.text('Rename')).toHaveCount(0);
  await page.mouse.wheel(0, -5000);
  await expect(row).toBeInViewport({ ratio: 1 });
  await app.press(row);
  await expect(app.id('status-chip')).toBeVisible();
});

test('a sort brings the nearest of 200 motors into view at the top', async ({ app, page }) => {
  await openWithSaved(app, page, 200);
  const top = await app.box(app.button(/^Roof vent, /));
  await page.evaluate(() => (demo.motors[150].rssi = -25));
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 3000);
  await app.pass(8000);
  await app.tap('Sort nearest first');
  await expect.poll(async () => (await app.box(app.button(/^Vent 151, /))).y).toBe(top.y);
});

test('one fling reaches the last of 200 saved motors', async ({ app, page }) => {
  await openWithSaved(app, page, 200);
  const contentHeight = () => app.id('motor-list').evaluate((list) => list.scrollHeight);
  await expect.poll(contentHeight).toBeGreaterThan(200 * 72);
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 50_000);
  await expect(app.button(/^Vent 200, /)).toBeInViewport();
});

test('no row moves as motors come and go, or as Bluetooth goes off', async ({ app, page }) => {
  await openWithSaved(app, page, 5);
  const last = app.button(/^Vent 5, /);
  const before = await app.box(last);
  await page.evaluate(() => demo.radio.setState('off'));
  await expect(app.text('Bluetooth is off')).toBeVisible();
  await expect(app.button(/^Roof vent, Last seen/)).toBeVisible();
  expect(await app.box(last)).toEqual(before);
});

test('a tablet shows twelve motors and Add device at once', async ({ app, page }) => {
  await page.setViewportSize(TABLET);
  await openWithSaved(app, page, 12);
  await expect(app.button(/^Vent 12, /)).toBeInViewport({ ratio: 1 });
  await expect(app.button('Add device')).toBeInViewport({ ratio: 1 });
});

test('Scan reaches the last of 120 motors', async ({ app, page }) => {
  await app.open('?motors=120');
  await page.evaluate(() => (demo.motors[60].inRange = false));
  await app.tap('Add device');
  await expect(app.text('Motors nearby: 119')).toBeVisible();
  await page.evaluate(() => (demo.motors[60].inRange = true));
  await page.mouse.move(100, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.button(/^Vent 61, ID/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 20_000 });
});
