import { expect, test } from './app.mjs';

async function openConfig(app, name) {
  await app.connect('', name);
  await app.tab('Config');
}

test.describe('Config', () => {
  test('only changed fields are written, as plain values, and then read back', async ({ app }) => {
    await openConfig(app);
    await app.field('Travel time').fill('012 s');
    await expect(app.button('Save')).toBeDisabled();
    await app.field('Overcurrent threshold').fill('4 500');
    await app.field('Device name').fill(' Ridge ');
    await app.tap('Save');
    await expect(app.id('config-result')).toContainText('Saved');
    expect(await app.heard()).toEqual([{ name: 'Ridge', overcurrentMa: 4500 }]);
    await expect(app.field('Overcurrent threshold')).toHaveValue('4500');
    await expect(app.id('device-name')).toHaveText('Ridge');
    await app.tab('Dashboard');
    await expect(app.id('status-chip')).toBeVisible();
  });

  test('travel time and maximum duration are checked against each other', async ({ app }) => {
    await openConfig(app);
    await app.field('Travel time').fill('45');
    await expect(app.id('travelTimeS-message')).toContainText('maximum run duration, 30 s');
    await app.field('Maximum run duration').fill('50');
    await expect(app.id('travelTimeS-message')).toHaveText('5–300 s');
    await expect(app.button('Save')).toBeEnabled();
    await app.field('Maximum run duration').fill('44');
    await expect(app.id('maxRunS-message')).toContainText('at least the travel time, 45 s');
    await app.tap('Discard');
    await expect(app.field('Travel time')).toHaveValue('12');
    await expect(app.id('maxRunS-message')).not.toContainText('Must');
  });

  test('a refusal and a lost link keep the edits, while untouched fields follow the motor', async ({ app }) => {
    await openConfig(app);
    await app.quirks({ refuseWith: 'RANGE' });
    await app.field('Travel time').fill('20');
    await app.tap('Save');
    await expect(app.id('config-result')).toContainText('Travel time is still 12 s');

    await app.field('Device name').fill('Ann’s');
    await app.dropLink();
    await app.motor(({ controller }) => (controller.settings.overcurrentMa = 7000));
    await app.tap('Reconnect');
    await expect(app.field('Overcurrent threshold')).toHaveValue('7000');
    await expect(app.field('Travel time')).toHaveValue('20');
    await expect(app.id('name-message')).toContainText('curly apostrophe');

    await app.quirks({ refuseWith: null });
    await app.field('Device name').fill('Roof vent');
    await app.tap('Save');
    await expect(app.id('config-result')).toContainText('Saved');
    expect((await app.heard()).at(-1)).toEqual({ travelTimeS: 20 });
  });

  test('absent and refused settings are hidden', async ({ app }) => {
    await openConfig(app, 'Skylight');
    await expect(app.field('Maximum opening')).toBeHidden();
    await app.quirks({ refusesToWrite: ['lowBatteryPct'] });
    await app.field('Low-battery threshold').fill('20');
    await app.field('Travel time').fill('25');
    await app.tap('Save');
    await expect(app.id('config-result')).toContainText(/Only part was saved.*Travel time 25\ss/s);
    await expect(app.field('Low-battery threshold')).toBeHidden();
    await expect(app.button('Save')).toBeDisabled();
  });

  test('it warns before a limit under the position or a threshold over the charge', async ({ app }) => {
    await app.connect('', 'Coop door');
    await app.world({ batteryPct: 30 });
    await app.tab('Config');
    await app.field('Maximum opening').fill('20 %');
    await app.field('Low-battery threshold').fill('40');
    await expect(app.id('lowBatteryPct-warning')).toContainText('until it charges to 40 %');
    await app.tap('Save');
    await expect(app.dialog()).toContainText('closes it to 20 %');
    expect(await app.heard()).toEqual([]);
    await app.tap('Save anyway');
    await expect(app.id('config-result')).toContainText('Saved');
  });

  test('leaving the tab asks about unsaved changes', async ({ app }) => {
    await openConfig(app);
    await app.field('Travel time').fill('400');
    await app.tab('Dashboard');
    await app.tap('Keep editing');
    await expect(app.field('Travel time')).toHaveValue('400');
    await app.tab('Dashboard');
    await app.tap('Discard changes');
    await app.tab('Config');
    await expect(app.field('Travel time')).toHaveValue('12');
  });
});

test.describe("Sync sends the phone's UTC offset", () => {
  for (const [timezoneId, date, offset] of [
    ['Europe/Berlin', '2027-07-15', '+02:00'],
    ['America/St_Johns', '2027-01-15', '-03:30'],
  ]) {
    test.describe(() => {
      test.use({ timezoneId });
      test(`${timezoneId} on ${date} sends ${offset}, which clears a wrong offset`, async ({ app, page }) => {
        await page.clock.setSystemTime(new Date(`${date}T12:00:00${offset}`));
        await app.open();
        await app.motor(
          ({ controller }) => (controller.time = { ...controller.time, offsetMin: controller.time.offsetMin - 60 }),
        );
        await app.add();
        await app.tab('Config');
        await expect(app.id('clock-trouble')).toContainText('another UTC offset');
        await app.tap('Sync clock to phone');
        await expect(app.id('clock-trouble')).toBeHidden();
        const [{ text }] = await page.evaluate(
          "demo.services.linkLog.snapshot().messages.filter(({ way }) => way === 'sent')",
        );
        expect(JSON.parse(text).deviceClock.replace(/:\d\d:\d\d(?=[+-])/, '')).toBe(`${date}T12${offset}`);
      });
    });
  }
});

test('the schedule refuses equal times, takes an overnight pair, and shows what the motor kept', async ({
  app,
  page,
}) => {
  await app.connect();
  await page.getByLabel('Opening time').fill('20:30');
  await expect(app.text('must differ')).toBeVisible();
  await expect(app.button('Save schedule')).toBeDisabled();
  await app.motor(({ quirks }) => void (quirks.adjust = (it) => ({ ...it, closeTime: '06:00' })));
  await page.getByLabel('Closing time').fill('06:07');
  await app.press(app.toggle('Run on a schedule'));
  await app.tap('Save schedule');
  await expect(page.getByLabel('Closing time')).toHaveValue('06:00');
  expect(await app.heard()).toEqual([{ enabled: true, openTime: '20:30', closeTime: '06:07' }]);
  await expect(app.id('schedule-result')).toContainText('the motor chose 06:00');
});

test('the battery tile follows the motor', async ({ app }) => {
  await app.connect();
  for (const [world, charge, state] of [
    [{ batteryPct: 50 }, '50 %', 'Charging'],
    [{ sunny: false }, '50 %', 'Not charging'],
    [{ batteryPct: 100 }, '100 %', 'Full'],
  ]) {
    await app.world(world);
    await expect(app.id('battery-value')).toHaveText(charge);
    await expect(app.id('charging-value')).toHaveText(state);
  }
});

test('a saved motor is renamed and forgotten, and only Device records are stored', async ({ app, page }) => {
  await app.connect();
  await app.tap('Back');
  await app.add('Coop door');
  await app.tap('Back');

  await app.tap('Options for Roof vent');
  await app.tap('Rename');
  await app.field('Nickname').fill('  ');
  await expect(app.button('Save')).toBeDisabled();
  await app.field('Nickname').fill(' Serre d’été <i> ');
  await app.tap('Save');

  await app.tap('Options for Coop door');
  await app.tap('Forget');
  await expect(app.dialog()).toContainText('Forget Coop door?');
  await app.tap('Forget');
  await expect(app.text('Saved motors: 1')).toBeVisible();
  await expect(app.text('Serre d’été <i>')).toBeVisible();
  const stored = await page.evaluate('({ ...localStorage })');
  expect(Object.keys(stored)).toEqual(['demo-devices']);
  expect(JSON.parse(stored['demo-devices'])).toEqual([
    {
      id: 'C4:7C:3E:00:2A:11',
      nickname: 'Serre d’été <i>',
      advertisedName: 'Roof vent',
      addedAt: expect.any(String),
      lastSeenAt: expect.any(String),
      lastBatteryPct: 87,
      firmware: '1.4.2',
    },
  ]);
});
