import { expect, test } from './app.mjs';

const summary = (app) => app.id('thermostat-summary');
const result = (app) => app.id('thermostat-result');

async function tapTimes(app, name, times) {
  for (let count = 0; count < times; count++) await app.tap(name);
}

test('the motor moves exactly when the tile said it would', async ({ app }) => {
  await app.connect();
  await tapTimes(app, 'Decrease hysteresis', 2);
  await app.tap('Save thermostat');
  await expect(result(app)).toContainText('Saved');
  await expect(summary(app)).toHaveText('Opens at 24.5 °C, closes at 23.5 °C');
  await expect(app.text('uses more battery')).toBeVisible();
  await app.press(app.toggle('Auto'));

  for (const [ambientC, state, says] of [
    [24.4, 'closed', 'Auto opens it at 24.5 °C.'],
    [24.5, 'open', 'Auto closes it at 23.5 °C.'],
    [23.6, 'open', 'Auto closes it at 23.5 °C.'],
    [23.5, 'closed', 'Auto opens it at 24.5 °C.'],
  ]) {
    await app.world({ ambientC });
    await app.pass(13_000);
    await expect(app.id('ambient-value')).toHaveText(`${ambientC} °C`);
    await expect(app.id('status-chip')).toHaveText(state);
    await expect(app.id('thermostat-outlook')).toContainText(says);
  }
  expect(await app.heard()).toEqual([{ cmd: 'write', hysteresisC: 1 }, { cmd: 'autoOn' }]);
});

test('"Saving will open it now" comes true', async ({ app }) => {
  await app.connect();
  await app.press(app.toggle('Auto'));
  await tapTimes(app, 'Decrease setpoint', 4);
  await expect(app.id('thermostat-note')).toContainText('Saving will open it now');
  await app.tap('Save thermostat');
  await expect(app.id('status-chip')).toHaveText('opening');
});

test('a dead sensor is no reading', async ({ app }) => {
  await app.connect();
  await app.panel('Sensor dead');
  await expect(app.id('ambient-value')).toHaveText('No reading');
  await expect(app.id('band-gauge')).not.toContainText('Now');
});

test('holding a stepper repeats it to the end of the range, where it disables', async ({ app, page }) => {
  await app.connect();
  await app.button('Increase hysteresis').hover();
  await page.mouse.down();
  await expect(app.id('hysteresis-value')).toHaveText('10.0 °C');
  await expect(app.button('Increase hysteresis')).toBeDisabled();
  await page.mouse.up();
  await app.tap('Decrease hysteresis');
  await app.pass(1000);
  await expect(app.id('hysteresis-value')).toHaveText('9.5 °C');
});

test('reports and a lost link leave a draft alone, and leaving with it asks', async ({ app }) => {
  await app.connect();
  await app.tap('Increase setpoint');
  await app.motor(({ controller }) => {
    Object.assign(controller.settings, { setpointC: 20.3, hysteresisC: 4 });
    controller.review();
  });
  await expect(app.id('hysteresis-value')).toHaveText('4.0 °C');
  await app.dropLink();
  await app.tap('Reconnect');
  await expect(app.button('Save thermostat')).toBeEnabled();
  await expect(app.id('setpoint-value')).toHaveText('24.5 °C');

  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Discard thermostat');
  await expect(app.id('setpoint-value')).toHaveText('20.3 °C');
  await app.tap('Increase setpoint');
  await expect(app.id('setpoint-value')).toHaveText('20.5 °C');
});

for (const [name, misbehave, says, shown, keepsDraft] of [
  ['refused', ({ quirks }) => (quirks.refuseWith = 'BUSY'), /Not saved.*busy.*still 24.0\s°C/s, '24.5 °C', true],
  ['unanswered', ({ quirks }) => (quirks.silent = true), /Not confirmed.*may still be 24.0\s°C/s, '24.5 °C', true],
  [
    'adjusted',
    ({ quirks }) => void (quirks.adjust = (it) => ({ ...it, setpointC: 26 })),
    /chose 26.0\s°C/,
    '26.0 °C',
    false,
  ],
  [
    'half-supported',
    ({ quirks }) => (quirks.refusesToWrite = ['hysteresisC']),
    /Only part was saved/,
    '24.5 °C',
    false,
  ],
]) {
  test(`a save that is ${name} says what the motor holds`, async ({ app }) => {
    await app.connect();
    await app.motor(misbehave);
    await app.tap('Increase setpoint');
    await app.tap('Increase hysteresis');
    await app.run('Save thermostat', 9000);
    await expect(result(app)).toContainText(says);
    await expect(app.id('setpoint-value')).toHaveText(shown);
    await expect(app.button('Discard thermostat')).toBeVisible({ visible: keepsDraft });
    await expect(app.button('Increase hysteresis')).toBeVisible({ visible: name !== 'half-supported' });
  });
}
