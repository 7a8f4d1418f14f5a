import { expect, SMALL_PHONE, TABLET, test } from './app.mjs';

const GREYED = 'rgb(108, 108, 108)';
const AMBER = 'rgb(255, 241, 209)';
const HIGHLIGHTED = 'rgb(213, 237, 240)';
const position = async (app) => Number.parseInt(await app.id('position-value').textContent(), 10);

test.use({ viewport: SMALL_PHONE });

test('1. First launch', async ({ app }) => {
  await app.open();
  await expect(app.text('No devices yet. Add a motor nearby.')).toBeVisible();
  await expect(app.button('Add device')).toBeEnabled();
  await expect(app.text('Simulated motors')).toBeVisible();
});

test('2. Bluetooth off', async ({ app, page }) => {
  await app.open();
  await app.panel('Bluetooth');
  await app.tap('Add device');
  await expect(app.text('Bluetooth is off')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
  expect(await page.evaluate('demo.radio.activeScans')).toBe(0);
  await app.panel('Bluetooth');
  await expect(app.text('Motors nearby: 3')).toBeVisible();
});

test('3. Add a device', async ({ app, page }) => {
  await app.connect();
  await expect(app.id('device-name')).toHaveText('Roof vent');
  for (const control of [app.button('Open'), app.button('Close'), app.button('Stop'), app.toggle('Auto')]) {
    await expect(control).toBeInViewport({ ratio: 1 });
    expect((await app.box(control)).height).toBeGreaterThanOrEqual(64);
  }
  await app.tap('Back');
  await expect(app.button(/^Roof vent, In range, Last battery 87\s%/)).toBeVisible();
  await page.reload();
  await expect(app.button(/^Roof vent,/)).toBeVisible();
});

test('4. Open with live status', async ({ app, page }) => {
  await app.connect();
  await page.clock.pauseAt((await page.evaluate('Date.now()')) + 60_000);
  await app.pass(1000);
  await app.run('Open', 1000);
  await expect(app.id('status-chip')).toHaveText('opening');
  for (let second = 1; second < 11; second++) {
    const before = await position(app);
    await app.pass(1000);
    expect(await position(app)).toBeGreaterThan(before);
    await expect(page.getByRole('progressbar', { name: 'Position' })).toHaveAttribute(
      'aria-valuenow',
      `${await position(app)}`,
    );
  }
  await app.pass(2000);
  await expect(app.id('status-chip')).toHaveText('open');
  await expect(app.id('position-value')).toHaveText('100 %');
});

test('5. Stop', async ({ app }) => {
  await app.connect('?mtu=23');
  await app.run('Open', 2000);
  await app.tap('Stop');
  await expect(app.id('status-chip')).toHaveText('stopped');
  const stoppedAt = await position(app);
  expect(stoppedAt).toBeGreaterThan(0);
  expect(stoppedAt).toBeLessThan(100);
  await app.pass(5000);
  expect(await position(app)).toBe(stoppedAt);
});

test('6. Auto mode', async ({ app }) => {
  await app.connect();
  await app.press(app.toggle('Auto'));
  await app.pass(4000);
  await expect(app.toggle('Auto')).toBeChecked();
  await expect(app.toggle('Auto')).toHaveCSS('background-color', HIGHLIGHTED);
  await app.tap('Close');
  await expect(app.toggle('Auto')).not.toBeChecked();
});

test('7. Travel-time validation', async ({ app }) => {
  await app.connect();
  await app.tab('Config');
  await app.field('Travel time').fill('400');
  await expect(app.id('travelTimeS-message')).toHaveText('Must be 5–300 s.');
  await expect(app.button('Save')).toBeDisabled();
});

test('8. Acknowledge a fault', async ({ app }) => {
  await app.connect();
  await app.panel('Raise fault 12');
  await expect(app.button('Open')).toBeDisabled();
  await app.press(app.id('fault-banner'));
  await expect(app.id('fault-12')).toContainText('Fault 12: Overcurrent');

  await app.quirks({ silent: true });
  await app.run('Acknowledge', 10_000);
  await expect(app.id('fault-12')).toBeVisible();
  await app.quirks({ silent: false });
  await app.run('Refresh', 3000);
  await app.tap('Acknowledge');
  await expect(app.text('Active faults: 0')).toBeVisible();
});

test('9. Low battery blocks motion', async ({ app }) => {
  await app.connect();
  await app.panel('Drain to 8 %');
  await expect(app.id('disabled-reason')).toHaveText('Battery 8 %, needs 10 % to start.');
  await expect(app.id('disabled-reason')).toBeInViewport();
  await expect(app.button('Open')).toBeDisabled();
  await expect(app.button('Close')).toBeDisabled();
  await expect(app.button('Stop')).toBeEnabled();
});

test('10. Connection lost', async ({ app }) => {
  await app.connect();
  await app.panel('Drop the link');
  await expect(app.id('connection-lost')).toContainText(/Connection lost.*last updated \d\d:\d\d/s);
  for (const control of [app.button('Open'), app.button('Close'), app.button('Stop').first(), app.toggle('Auto')]) {
    await expect(control).toBeDisabled();
  }
  await expect(app.id('ambient-value')).toHaveText('23.4 °C');
  await expect(app.id('ambient-value')).toHaveCSS('color', GREYED);
  await app.tab('Config');
  await app.tap('Reconnect');
  await expect(app.id('connection-lost')).toBeHidden();
});

test('11. Clock sync', async ({ app, page }) => {
  await app.open();
  await app.panel('Drift clock 5 min');
  await app.add();
  await app.tab('Config');
  await expect(app.id('motor-clock')).toHaveCSS('background-color', AMBER);
  await app.tap('Sync clock to phone');
  await expect(app.id('motor-clock')).not.toHaveCSS('background-color', AMBER);
  const [motor, phone] = await page.getByTestId(/^(motor|phone)-time$/).allTextContents();
  const apartMs = Math.abs(Date.parse(`2027-01-06T${motor}Z`) - Date.parse(`2027-01-06T${phone}Z`));
  expect(Math.min(apartMs, 86_400_000 - apartMs)).toBeLessThanOrEqual(2000);
});

test('12. Tablet layout', async ({ app, page }) => {
  await page.setViewportSize(TABLET);
  await app.connect();
  const [side, dashboard, diagnostics] = await Promise.all(
    ['side-navigation', 'dashboard', 'diagnostics'].map((testID) => app.box(app.id(testID))),
  );
  expect(side.x + side.width).toBeLessThanOrEqual(dashboard.x);
  expect(dashboard.x + dashboard.width).toBeLessThanOrEqual(diagnostics.x);
  await expect(app.id('status-chip')).toBeInViewport();
  await expect(app.id('current-value')).toBeInViewport();
});
