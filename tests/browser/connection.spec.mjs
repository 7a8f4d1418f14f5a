import { expect, SMALL_PHONE, test } from './app.mjs';

/** Fails unless exactly one Stop is wholly in view with nothing over it. */
async function expectStopInReach(stop) {
  const topmost = (buttons) =>
    buttons.filter((button) => {
      const { left, right, top, bottom } = button.getBoundingClientRect();
      const corners = [
        [left + 8, top + 8],
        [right - 8, bottom - 8],
      ];
      return corners.every(([x, y]) => button.contains(document.elementFromPoint(x, y)));
    }).length;
  await expect.poll(() => stop.evaluateAll(topmost)).toBe(1);
}

/** Sets going a motor that takes five minutes to open, so that it outlasts any test. */
async function startLongRun(app) {
  await app.connect();
  await app.motor(({ controller }) => void Object.assign(controller.settings, { travelTimeS: 300, maxRunS: 600 }));
  await app.run('Open', 4000);
  await expect(app.id('status-chip')).toHaveText('opening');
}

test.use({ viewport: SMALL_PHONE });

test('Stop is in reach on every tab, at any scroll, beside a toast and in a dialog', async ({ app, page }) => {
  await startLongRun(app);
  await app.quirks({ refuseWith: 'BUSY' });
  await app.tap('Close');
  await expect(app.id('toast')).toContainText('Close refused');
  await expectStopInReach(app.button('Stop'));
  await app.quirks({ refuseWith: null });

  await app.toggle('Run on a schedule').scrollIntoViewIfNeeded();
  await expectStopInReach(app.button('Stop'));
  for (const tab of ['Diagnostics', 'Config']) {
    await app.tab(tab);
    await expectStopInReach(app.button('Stop'));
  }
  await app.field('Travel time').fill('40');
  await app.tab('Dashboard');
  await page.getByRole('dialog').getByRole('button', { name: 'Stop', exact: true }).click();
  await expect.poll(() => app.motor((motor) => motor.controller.state)).toBe('stopped');
});

test('before the motor reports, values are dashes and only Stop can be tapped', async ({ app, page }) => {
  await app.open();
  await page.evaluate("demo.radio.air.interfere = ({ kind }) => kind === 'subscribe' ? 'hang' : undefined");
  await app.tap('Add device');
  await app.tap(/^Roof vent/);
  await expect(app.id('connection-attempt')).toContainText('Waiting for pairing');
  for (const testID of ['status-chip', 'position-value', 'ambient-value', 'battery-value']) {
    await expect(app.id(testID)).toHaveText('–');
  }
  await expect(app.button('Open')).toBeDisabled();
  await expect(app.button('Stop').first()).toBeEnabled();
  await app.tap('Cancel');
  await expect(app.text('Saved motors: 1')).toBeVisible();
  expect(await page.evaluate('demo.radio.connectedDevices.length')).toBe(0);
});

test('a silent motor: the toast says it may have acted, and the chip does not follow the tap', async ({ app }) => {
  await app.connect();
  await app.panel('Silent');
  await app.button('Open').dblclick();
  await app.pass(3000);
  await expect(app.id('toast')).toContainText('The motor may still have acted');
  await expect(app.id('status-chip')).toHaveText('closed');
  expect(await app.heard()).toEqual([{ cmd: 'open' }]);
});

test('stale reports are marked, and an unanswered Stop is not confirmed', async ({ app }) => {
  await startLongRun(app);
  await app.quirks({ silent: true });
  await app.pass(3000);
  await expect(app.id('connection-state')).toContainText('Stale');
  await expect(app.button('Open')).toBeEnabled();
  await expect(app.button('Close')).toBeEnabled();
  await app.run('Stop', 3100);
  await expect(app.id('connection-state')).toHaveText('Stop not confirmed');
  await app.quirks({ silent: false });
  await app.tap('Stop');
  await expect(app.id('connection-state')).toHaveText('Connected');
});

test('a link lost while moving says so, and three failures lead to the Device list', async ({ app }) => {
  await startLongRun(app);
  await app.panel('Out of range');
  await expect(app.id('connection-lost')).toContainText('may still be moving');
  for (let attempt = 0; attempt < 3; attempt++) {
    await expect(app.button('Device list')).toBeHidden();
    await app.run('Reconnect', 28_000);
    await expect(app.id('connection-lost')).toContainText('another phone');
  }
  await app.tap('Device list');
  await expect(app.button(/^Roof vent, Last seen/)).toBeVisible();
});

test('an unsupported command hides its own button only', async ({ app }) => {
  await app.connect();
  await app.quirks({ refusesToWrite: ['autoOn'] });
  await app.press(app.toggle('Auto'));
  await expect(app.id('toast')).toContainText('Auto is not supported');
  await expect(app.toggle('Auto')).toBeHidden();
  await expect(app.button('Open')).toBeEnabled();
});

test('a device that only poses as a motor is turned away, unsaved', async ({ app }) => {
  await app.open();
  await app.motor((motor) => motor.characteristics.pop());
  await app.tap('Add device');
  await app.tap(/^Roof vent/);
  await expect(app.id('connection-attempt')).toContainText('Not a supported motor');
  await app.tap('Device list');
  await expect(app.text('No devices yet')).toBeVisible();
});

test('Scan shows skeletons, then says what to check when nothing is found', async ({ app }) => {
  await app.open('?motors=0');
  await app.tap('Add device');
  await expect(app.id('skeleton').first()).toBeVisible();
  await app.pass(15_000);
  await expect(app.text('Make sure the motor is powered and within about 10 m')).toBeVisible();
  await app.tap('Rescan');
  await expect(app.id('scan-state')).toContainText('Scanning');
});

test('Scan tells namesakes apart, marks saved motors, and shows names as text', async ({ app, page }) => {
  await app.connect();
  await app.tap('Back');
  await page.evaluate(
    "demo.motors[1].controller.settings.name = 'Roof vent'; demo.motors[2].controller.settings.name = '<b>x</b>'",
  );
  await app.tap('Add device');
  await expect(app.button('Roof vent, ID ending 2A11, Firmware 1.4.2 · Saved')).toBeVisible();
  await expect(app.button('Roof vent, ID ending 2B18, Firmware 1.3.0')).toContainText(/-\d\d\sdBm/);
  await expect(app.text('<b>x</b>')).toBeVisible();
});
