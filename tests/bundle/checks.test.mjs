/** Each check that the walk relies on catches a fault that is planted for it. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { assertNone, launch, launchConnected } from './launch.mjs';
import { layoutFaults } from './layoutFaults.mjs';

describe('the stand-in reports', () => {
  const FAULTS = {
    'an exception in a timer': ['setTimeout(() => { throw new Error("planted"); })', /planted/],
    'a warning': ['console.warn("planted")', /planted/],
    'a logged error': ['console.error("planted")', /planted/],
    'a built-in that Hermes lacks': ['[2, 1].toSorted()', /toSorted is not a function/],
    'a global that only Node has': ['Buffer.from("a")', /Buffer is not defined/],
    'a native method that it was not taught': ['nativeModuleProxy.AppState.planted()', /planted is not a function/],
    'a size that is not a number': ['nativeFabricUIManager.createNode(2, "RCTView", 1, { width: NaN })', /width = NaN/],
  };
  for (const [name, [code, report]] of Object.entries(FAULTS)) {
    test(name, async () => {
      const { phone, user } = await launch('android');
      assertNone(phone.problems);
      phone.loop.inApp(() => phone.app.evaluate(code));
      await user.pass(100);
      assert.match(phone.problems.join(), report);
    });
  }

  test('an unhandled rejection', async (context) => {
    const { phone, user } = await launch('android');
    // The test runner listens too, and would fail this test for the fault that it plants.
    const [runner] = process.listeners('unhandledRejection').filter(({ name }) => name !== 'reportRejection');
    process.off('unhandledRejection', runner);
    context.after(() => process.on('unhandledRejection', runner));

    phone.loop.inApp(() => phone.app.evaluate('Promise.reject(new Error("planted"))'));
    await user.pass(100);
    assert.match(phone.problems.join(), /Unhandled rejection.*planted/);
  });
});

describe('the layout check finds', () => {
  const button = (user) => user.find('Add device');
  const words = (user) => user.find(/^No devices yet/);
  const FAULTS = {
    'text with no size': [words, { height: 0 }, /No devices yet.* has no size/],
    'a control with no size': [button, { width: 0, minWidth: 0, paddingHorizontal: 0 }, /Add device.* has no size/],
    'text that is off the side': [words, { left: 300 }, /No devices yet.* is off the side/],
    'a control that is off the side': [button, { left: -300 }, /Add device.* is off the side/],
    'a control that is off the foot': [button, { position: 'absolute', top: 2000 }, /Add device.* is cut off/],
    'text that is taller than its box': [words, { width: 100, height: 20 }, /No devices yet.* its own height/],
    'text that sticks out of a control': [button, { height: 8, minHeight: 0, paddingVertical: 0 }, /is cut off/],
  };
  for (const [name, [find, style, fault]] of Object.entries(FAULTS)) {
    test(name, async () => {
      const { phone, user } = await launch('ios');
      assertNone(layoutFaults(phone));
      phone.surface.setDirectProps(find(user), style);
      phone.surface.layOut();
      assert.match(layoutFaults(phone).join('\n'), fault);
    });
  }

  test('a dialog that hides its last line although there is room', async () => {
    const { phone, user } = await launchConnected('ios');
    await user.tap('About this motor');
    assertNone(layoutFaults(phone));
    const dialog = user.byId('dialog');
    phone.surface.setDirectProps(dialog, { maxHeight: dialog.layout.height - 12 });
    phone.surface.layOut();
    assert.match(layoutFaults(phone).join('\n'), /dialog .* is cut off/);
  });

  test('text that its limit of lines cuts short', async () => {
    const { phone, user } = await launch('ios');
    const text = words(user);
    text.update({ ...text.node, props: { ...text.node.props, numberOfLines: 1, width: 100 } }, phone.surface);
    phone.surface.layOut();
    assert.match(layoutFaults(phone).join('\n'), /No devices yet.* is cut short/);
  });
});

test('a control that is covered cannot be tapped', async () => {
  const { phone, user } = await launch('ios');
  phone.keyboard.height = phone.window.height;
  await assert.rejects(user.tap('Add device'), /behind the keyboard/);
});
