import { PHONE, PHONE_ON_ITS_SIDE } from '../support/driver.mjs';
import { expect, SMALL_PHONE, TABLET, test } from './app.mjs';

const UPRIGHT_TABLET = { width: 820, height: 1180 };
const expectInView = (locator) => expect(locator).toBeInViewport({ ratio: 0.99 });
const motionButtons = (app) => [
  ...['Open', 'Close', 'Stop'].map((name) => app.button(name).first()),
  app.toggle('Auto'),
];

for (const viewport of [SMALL_PHONE, PHONE_ON_ITS_SIDE, UPRIGHT_TABLET, TABLET]) {
  test(`the first screen at ${viewport.width} x ${viewport.height} shows what matters`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.connect('', 'Coop door');
    for (const button of motionButtons(app)) await expectInView(button);
    for (const id of [
      'status-chip',
      'position-value',
      'next-summary',
      'ambient-value',
      'battery-value',
      'charging-value',
    ]) {
      await expectInView(app.id(id));
    }
  });
}

test('on a small phone the four buttons are in view, and nothing that the motor does shifts Stop', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.connect();
  for (const button of motionButtons(app)) await expectInView(button);
  const place = await app.box(app.button('Stop'));
  for (const change of [
    () => app.tap('Open'),
    () => app.world({ batteryPct: 8 }),
    () => app.motor(({ controller }) => controller.raiseFault(12)),
  ]) {
    await change();
    await app.pass(1000);
    expect(await app.box(app.button('Stop'))).toEqual(place);
  }
  await expectInView(app.id('disabled-reason'));
});

for (const viewport of [SMALL_PHONE, PHONE]) {
  test(`taps on a stepper at the foot of ${viewport.width} x ${viewport.height} only step`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.connect();
    await app.button('Increase setpoint').evaluate((button) => button.scrollIntoView({ block: 'end' }));
    const { x, y, width, height } = await app.box(app.button('Increase setpoint'));
    for (const pauseMs of [250, 250, 700, 700]) {
      await page.mouse.click(x + width / 2, y + height / 2);
      await app.pass(pauseMs);
    }
    await expect(app.id('setpoint-value')).toHaveText('26.0 °C');
    await expect(app.button('Save thermostat')).toHaveCount(1);
    expect(await app.heard()).toEqual([]);
  });
}

for (const viewport of [SMALL_PHONE, PHONE_ON_ITS_SIDE]) {
  test(`Config's Save and its result are in view at ${viewport.width} x ${viewport.height}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.connect();
    await app.tab('Config');
    await app.field('Device name').fill('Ridge');
    await expectInView(app.button('Save'));
    await expectInView(app.button('Discard'));
    await app.tap('Save');
    await expectInView(app.id('config-result'));
  });
}

test('a save that is under way when the tab is left ends in a toast', async ({ app, page }) => {
  await app.connect();
  await app.tap('Increase setpoint');
  await page.evaluate('demo.radio.air.roundTripMs = 1000');
  await app.tap('Save thermostat');
  await app.tab('Config');
  await expect(app.id('toast')).toContainText('Setpoint 24.5 °C');
});

test("the gauge's Now marker crosses no label", async ({ app }) => {
  await app.connect();
  const gauge = app.id('band-gauge');
  for (const ambientC of [20.8, 23, 24, 25, 27.2]) {
    await app.world({ ambientC });
    await expect(gauge).toContainText(`Now ${ambientC.toFixed(1)} °C`);
    const crossed = await gauge.evaluate((element) => {
      const line = element.querySelector('line').getBBox();
      const crosses = ({ x, y, width, height }) =>
        line.x > x && line.x < x + width && line.y < y + height && line.y + line.height > y;
      return [...element.querySelectorAll('text')]
        .filter((text) => crosses(text.getBBox()))
        .map((text) => text.textContent);
    });
    expect(crossed).toEqual([]);
  }
});
