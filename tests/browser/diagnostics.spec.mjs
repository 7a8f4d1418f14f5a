import { expect, TABLET, test } from './app.mjs';

test.use({ viewport: TABLET });

test('a healthy, a binding and a tripped run each read as what they are', async ({ app }) => {
  await app.connect();
  await app.run('Open');
  await expect(app.id('run-1')).toContainText(/Opening, 0 % to 100 %.*Reached open. Nothing unusual seen/s);
  await expect(app.id('totalCycles')).toHaveText('413');

  await app.panel('Tight spot');
  await app.run('Close');
  await expect(app.id('run-2')).toContainText(/Current rises \d\d % near 4[1-3] % open/);
  await expect(app.id('profile-closing')).toContainText(/4[1-3] %/);

  await app.run('Open', 2000);
  await app.mechanics({ jammed: true });
  await app.pass(2000);
  await expect(app.id('run-3')).toContainText(/Ended in a fault.*No headroom/s);
  await expect(app.id('fault-12')).toContainText('Clear any obstruction');
});

test('the trace can be touched to read a value, stays paused, and lines up with position', async ({ app, page }) => {
  await app.connect();
  await app.run('Open', 20_000);
  const chart = app.id('live-trace');
  await chart.scrollIntoViewIfNeeded();
  const edges = (line) =>
    chart.locator(`path[stroke="${line}"]`).evaluate((path) => [path.getBBox().x, path.getBBox().width]);
  await app.tap('Pause trace');
  const [[left, width], position] = [await edges('#007c8c'), await edges('#005fc4')];
  expect(position).toEqual([expect.closeTo(left, 0), expect.closeTo(width, 0)]);

  await chart.click({ position: { x: left + width * 0.3, y: 100 } });
  await expect(app.id('trace-readout')).toHaveText(/^\d+\.\d s earlier: 1\d{3} mA at \d+ %$/);
  await chart.click({ position: { x: 70, y: 100 } });
  await app.pass(70_000);
  await expect(app.id('trace-readout')).toContainText('no report');
  await app.tap('Resume trace');
  await expect(app.id('trace-readout')).toHaveText('Highest in view: 0 mA');
  expect(await page.locator('path[d*="NaN"]').count()).toBe(0);
});

test('an empty and a one-point trace draw cleanly', async ({ app, page }) => {
  await app.open();
  await app.quirks({ silent: true });
  await app.add();
  await expect(app.id('trace-readout')).toHaveText('No readings in view');
  await page.evaluate(
    "demo.services.motor.history.recordStatus({ state: 'opening', positionPct: 5, currentMa: 900 }, null)",
  );
  await expect(app.id('trace-readout')).toHaveText('Highest in view: 900 mA');
  expect(await app.id('live-trace').innerHTML()).not.toMatch(/NaN|Infinity/);
});

test('resizing keeps the connection, the runs and every draft', async ({ app, page }) => {
  await app.connect();
  await app.run('Open');
  await app.tap('Increase setpoint');
  await page.setViewportSize({ width: 600, height: 900 });
  await expect(app.id('side-navigation')).toBeHidden();
  await expect(app.id('setpoint-value')).toHaveText('24.5 °C');
  await app.tap('Discard thermostat');
  await app.tab('Diagnostics');
  await page.setViewportSize(TABLET);
  await expect(app.id('status-chip')).toBeVisible();
  await expect(app.id('run-1')).toBeVisible();

  await app.tab('Config');
  await app.field('Travel time').fill('20');
  await page.setViewportSize({ width: 600, height: 900 });
  await expect(app.field('Travel time')).toHaveValue('20');
  expect(await app.heard()).toEqual([{ cmd: 'open' }]);
  await expect(app.id('connection-state')).toHaveText('Connected');
});

test('a reconnect keeps the runs and marks the gap', async ({ app }) => {
  await app.connect('', 'Skylight');
  await app.run('Open', 2000);
  await app.dropLink();
  await app.run('Reconnect', 30_000);
  await expect(app.id('run-1')).toContainText(/Link lost during the run.*Seen only in part/s);
  await expect(app.id('run-2')).toContainText('Seen only in part');
  await expect(app.text('The link was down here')).toHaveCount(1);
});

test('thirty faults, an unknown code, and one that will not go', async ({ app }) => {
  await app.connect('?mtu=23');
  await app.motor(({ controller }) => {
    for (let code = 100; code < 130; code++) controller.raiseFault(code, { persistent: code === 129 });
  });
  await expect(app.text('Active faults: 30')).toBeVisible();
  await app.id('fault-129').getByRole('button').click();
  await expect(app.id('fault-129')).toContainText(/Unknown fault 129.*Condition still present/s);
  await app.id('fault-banner').click();
  await expect(app.text('Active faults: 30')).toBeInViewport();
});

test('wired inputs, Refresh and the Link section', async ({ app }) => {
  await app.connect();
  await app.panel('Wired close switch');
  await expect(app.id('inputClose')).toHaveText('Active');
  await expect(app.id('inputOpen')).toHaveText('Inactive');
  await app.motor((motor) => (motor.controller.counters.totalRunS = 99));
  await app.tap('Refresh');
  await expect(app.id('totalRunS')).toHaveText('99 s');
  await app.tap('Stop');
  await app.tap('Show link details');
  await expect(app.id('link-facts')).toContainText(/MTU185 bytes.*Dropped messages0/s);
  await expect(app.id('link-sent')).toContainText('{"cmd":"stop"}');
  await expect(app.id('link-received')).toContainText('{"ok":true}');
});
