/** What a phone does and a browser does not. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { PHONES } from '../../scripts/phoneBundles.mjs';
import { assertNone, launchConnected } from './launch.mjs';
import { layoutFaults } from './layoutFaults.mjs';
import { PHONE, WINDOWS } from './standIn/Phone.mjs';

const WIDEST_DIALOG = 760;

const bottomOf = ({ box }) => box.y + box.height;

for (const os of PHONES) {
  describe(os, () => {
    test('Sync clock sends the zone that the phone has moved to since launch', async () => {
      const { phone, user, controller } = await launchConnected(os);
      phone.setForeground(false);
      phone.timeZone = 'Asia/Kolkata';
      await user.pass(5000);
      phone.setForeground(true);
      await user.pass(3000);
      assert.equal(phone.app.evaluate('new Date().getTimezoneOffset()'), 0);

      await user.openTab('Config');
      await user.tap('Sync clock to phone', 2000);
      assert.equal(controller.time.offsetMin, 330);
      assert.ok(Math.abs(controller.time.epochMs - phone.wallMs()) < 2000);
      assertNone(phone.problems);
    });

    for (const [way, [dx, dy]] of Object.entries({ right: [30, 0], up: [0, -30], 'far down': [0, 200] })) {
      test(`a press on Stop that slips ${way} stops the motor`, async () => {
        const { phone, user, controller } = await launchConnected(os);
        await user.tap('Open', 2000);
        await (await user.press('Stop')).slipAndLift(dx, dy);
        await user.pass(500);
        assert.equal(controller.state, 'stopped');
        assertNone(phone.problems);
      });
    }

    test('a scroll that starts on Stop leaves a resting motor in Auto', async () => {
      const { user, controller } = await launchConnected(os);
      await user.toggle('Auto');
      await user.pass(5000);
      await (await user.press('Stop')).slipAndLift(0, -60);
      await user.pass(500);
      assert.ok(controller.autoMode);
    });

    test('a press on Open that slips right is not taken for a swipe back', async () => {
      const { user, controller } = await launchConnected(os);
      await (await user.press('Open')).slipAndLift(15, 0);
      await user.pass(1000);
      assert.equal(controller.state, 'opening');
    });

    test('Share works again after a sheet that gave no answer', async () => {
      const { phone, user } = await launchConnected(os);
      await user.tap('Open', 14_000);
      await user.openTab('Diagnostics');
      await user.tap('Share report', 1500);
      await user.tap('Share report', 1500);
      assert.equal(phone.shared.length, 2);
    });

    for (const [device, window] of Object.entries({ 'a phone': PHONE, ...WINDOWS })) {
      test(`on ${device}, Save and the field being typed in are above the keyboard`, async () => {
        const { phone, user, controller } = await launchConnected(os, { window });
        await user.openTab('Config');
        await user.type(/^Low-battery/, '15');
        const keyboardTop = window.height - phone.keyboard.height;
        assert.equal(phone.keyboard.height, window.keyboardHeight);
        assert.ok(bottomOf(user.find(/^Save/)) <= keyboardTop + 1, 'Save is behind the keyboard');
        assert.equal(user.coverOf(user.field(/^Low-battery/)), null);

        await user.tap(/^Save/, 2000);
        assert.equal(controller.settings.lowBatteryPct, 15);
        assertNone(phone.problems);
      });
    }

    for (const [device, window] of Object.entries(WINDOWS)) {
      test(`on ${device}, a dialog is centred, whole and clear of the keyboard`, async () => {
        const { phone, user } = await launchConnected(os, { window });
        await user.goBack();
        await user.tap(/^Options for/);
        await user.tap('Rename');
        const dialog = user.byId('dialog');
        const { x, width } = dialog.box;
        assert.ok(width <= WIDEST_DIALOG && Math.abs(x + width / 2 - window.width / 2) < 1, `${width} wide, at ${x}`);
        assert.equal(phone.keyboard.height, window.keyboardHeight);
        assert.ok(bottomOf(dialog) <= window.height - window.keyboardHeight, 'It is behind the keyboard');
        assertNone([...phone.problems, ...layoutFaults(phone)]);
      });
    }
  });
}
