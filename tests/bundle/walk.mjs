/** A first visit that passes through every screen. It goes by roles, accessible names and testIDs. */
import assert from 'node:assert/strict';

import { layoutFaults } from './layoutFaults.mjs';
import { PHONE, PHONE_ON_ITS_SIDE } from './standIn/Phone.mjs';

const OVERCURRENT = 12;
const RUN_MS = 15_000;

const isEnabled = ({ props }) => !props.accessibilityState?.disabled;
const saveButton = (user) => user.views.findLast((view) => /^Save/.test(view.label) && isEnabled(view));
const dialogButtons = (user) =>
  user
    .byId('dialog')
    ?.shownViews()
    .filter(({ role }) => role === 'button') ?? [];

/** Each step leaves a screen to be looked at, and may look on the way. A glance is a look without scrolling. */
const STEPS = {
  async 'the empty Device list'({ user }) {
    assert.ok(user.shows(/^No devices yet/));
  },
  async 'Scan with Bluetooth off'({ user, phone }) {
    phone.bluetooth.radio.setState('off');
    await user.tap('Add device', 2000);
    assert.ok(user.shows(/Bluetooth is off/));
  },
  async Scan({ user, phone }) {
    phone.bluetooth.radio.setState('on');
    await user.until(() => user.find(/^Roof vent/));
    await user.pass(2000);
  },
  async connecting({ user }) {
    await user.tap(/^Roof vent/, 50);
  },
  async 'the Dashboard'({ user }) {
    await user.until('closed');
    await user.pass(2000);
  },
  async 'About this motor'({ user, look }) {
    await user.tap('About this motor');
    await look();
    await user.tap('Done');
  },
  async opening({ user, controller }) {
    await user.tap('Open', 3000);
    assert.equal(controller.state, 'opening');
    assert.ok(user.shows('opening'));
  },
  async stopped({ user, controller }) {
    await user.tap('Stop', 1500);
    assert.equal(controller.state, 'stopped');
    assert.ok(user.shows('stopped'));
  },
  async 'a changed setpoint'({ user, controller, look }) {
    await user.tap(/^(Increase|Raise) setpoint/i);
    await look();
    await user.tap(saveButton(user), 1500);
    assert.equal(controller.settings.setpointC, 24.5);
  },
  async 'a changed schedule'({ user, controller, look }) {
    await user.tap(/^Opening time/);
    await user.pickTime(7, 45);
    await look();
    await user.tap(saveButton(user), 1500);
    assert.equal(controller.settings.openTime, '07:45');
  },
  async 'Auto, and a low battery'({ user, controller, look }) {
    controller.changeWorld({ ambientC: 24.5 });
    await user.pass(2000);
    await user.toggle('Auto');
    assert.ok(controller.autoMode);
    await look();
    controller.changeWorld({ batteryPct: 8 });
    await user.pass(2000);
    await look();
    controller.changeWorld({ batteryPct: 80 });
    await user.pass(2000);
  },
  async 'Diagnostics after three runs'({ user, controller, look }) {
    await user.openTab('Diagnostics');
    await look();
    controller.drive.mechanics.tightPlace = { atPct: 62, widthPct: 8, rise: 0.55 };
    for (const command of ['close', 'open', 'close']) {
      controller.command(command);
      await user.pass(RUN_MS);
    }
    assert.ok(user.byId('verdict'));
  },
  async 'the details of a run and of the link'({ user }) {
    await user.tap(await user.scrollUntil(/^Run \d/));
    await user.tap(await user.scrollUntil('Show link details'));
  },
  async 'a shared report'({ user, phone }) {
    await user.tap(await user.scrollUntil('Share report'), 1500);
    assert.equal(phone.shared.length, 1);
  },
  async 'a fault'({ user, controller, look }) {
    controller.raiseFault(OVERCURRENT);
    await user.pass(1500);
    await look();
    await user.openTab('Dashboard');
    await look();
    await user.openTab('Diagnostics');
  },
  async 'the question before the motor starts'({ user, controller, look }) {
    controller.autoMode = true;
    controller.changeWorld({ ambientC: 30 });
    await user.pass(2000);
    await user.tap(await user.scrollUntil(/^Acknowledge/));
    assert.ok(user.byId('dialog'));
    await look();
    await user.tap(
      dialogButtons(user).find(({ label }) => /^Acknowledge/.test(label)),
      1500,
    );
    assert.equal(controller.faults.size, 0);
    await user.tap('Stop', 1500);
  },
  async 'a refused command'({ user, phone, look }) {
    const [motor] = phone.bluetooth.motors;
    await user.openTab('Dashboard');
    motor.quirks.refuseWith = 'LOW_BATT';
    await user.tap('Open', 1500);
    await user.reach(user.byId('toast') ?? 'toast');
    await look();
    motor.quirks.refuseWith = null;
    await user.pass(15_000);
  },
  async 'the phone turned'({ user, phone, look }) {
    const { window } = phone;
    phone.setWindow(window === PHONE_ON_ITS_SIDE ? PHONE : PHONE_ON_ITS_SIDE);
    await user.pass(1500);
    await look();
    phone.setWindow(window);
    await user.pass(1500);
  },
  async Config({ user }) {
    await user.openTab('Config');
    assert.equal(user.field(/^Travel time/).text, '12');
  },
  async 'a bad value, with the keyboard up'({ user }) {
    await user.type(/^Travel time/, '400');
    assert.equal(saveButton(user), undefined);
  },
  async 'the question about unsaved changes'({ user, look }) {
    await user.type(/^Travel time/, '14');
    await user.hideKeyboard();
    await user.goBack();
    assert.ok(user.byId('dialog'));
    await look();
    await user.tap(dialogButtons(user).find(({ label }) => /^(Keep|Stay|Cancel)/.test(label)));
  },
  async 'saved settings'({ user, controller }) {
    await user.tap(saveButton(user), 2000);
    assert.equal(controller.settings.travelTimeS, 14);
  },
  async 'a clock that is out'({ user, phone, controller, look }) {
    await user.openTab('Dashboard');
    controller.time = { ...controller.time, epochMs: phone.wallMs() - 300_000 };
    await user.pass(60_000);
    await user.openTab('Config');
    await look();
    await user.tap('Sync clock to phone', 2000);
    assert.ok(Math.abs(controller.time.epochMs - phone.wallMs()) < 2000);
  },
  async 'a lost link'({ user, phone, look }) {
    const [motor] = phone.bluetooth.motors;
    await user.openTab('Dashboard');
    await user.tap('Open', 2000);
    motor.inRange = false;
    phone.bluetooth.radio.dropLinks();
    await user.until(() => user.find('Reconnect'), 120_000);
    await look();
    while (!user.find('Device list')) {
      await user.tap('Reconnect');
      await user.until(() => user.find('Reconnect'), 120_000);
    }
    await look();
    motor.inRange = true;
    await user.tap('Reconnect', 4000);
    assert.equal(user.byId('connection-lost'), undefined);
  },
  async 'a return from the background'({ user, phone }) {
    phone.setForeground(false);
    await user.pass(200_000);
    phone.setForeground(true);
    await user.pass(4000);
    assert.equal(user.byId('connection-lost'), undefined);
  },
  async 'the Device list'({ user, look }) {
    await user.goBack();
    if (user.byId('dialog')) {
      await look();
      await user.tap(dialogButtons(user).find(({ label }) => /^Leave/.test(label)));
    }
    await user.pass(15_000);
    assert.ok(user.find(/^Roof vent/));
  },
  async 'a swiped row, and a new nickname'({ user, glance, look }) {
    await user.swipe(/^Roof vent/, -300);
    glance();
    await user.tap(/^Rename/);
    await user.type('Nickname', 'Serre “Süd” 🌱');
    await look();
    await user.tap('Save', 1500);
    assert.ok(user.shows(/🌱/));
  },
  async 'forgetting a motor'({ user, look }) {
    await user.tap(/^Options for/);
    await look();
    await user.tap('Forget');
    await look();
    await user.tap('Forget', 1500);
    assert.ok(user.shows(/^No devices yet/));
  },
  async 'a motor with older firmware'({ user, look }) {
    await user.tap('Add device', 2000);
    await user.tap(await user.scrollUntil(/^Skylight/), 3000);
    await look();
    await user.openTab('Config');
    assert.equal(user.field(/^Maximum opening/), undefined);
  },
};

/** Gives each layout fault once, with the step that first showed it. */
export async function walk(world) {
  const { user, phone } = world;
  const faults = new Map();

  for (const [name, step] of Object.entries(STEPS)) {
    const glance = () => {
      for (const fault of layoutFaults(phone)) if (!faults.has(fault)) faults.set(fault, `At ${name}: ${fault}`);
    };
    /** A list builds its rows only as they come near, so each is scrolled to its end and back. */
    const look = async () => {
      glance();
      for (const scroller of user.scrollers) {
        const start = scroller.scroll.y;
        while (scroller.isShown && (await user.scroll(scroller, phone.window.height))) glance();
        if (scroller.isShown) await user.scroll(scroller, start - scroller.scroll.y);
      }
    };
    try {
      await step({ ...world, glance, look });
      await look();
    } catch (error) {
      return [...faults.values(), `Stuck at ${name}: ${error.message}\nThe screen shows: ${user.texts.join(' | ')}`];
    }
  }
  return [...faults.values()];
}
