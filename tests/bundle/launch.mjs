import assert from 'node:assert/strict';

import { bundleFile } from '../../scripts/phoneBundles.mjs';
import { Bundle } from './standIn/Bundle.mjs';
import { Phone } from './standIn/Phone.mjs';
import { User } from './User.mjs';

const bundles = {};

/** A fresh install, at its Device list. The controller is Roof vent's. */
export async function launch(os, options) {
  const phone = new Phone((bundles[os] ??= new Bundle(os, bundleFile(os))), options);
  const user = new User(phone);
  const [{ controller }] = phone.bluetooth.motors;
  phone.launch();
  await user.until(() => user.find('Add device'));
  await user.pass(1000);
  return { phone, user, controller };
}

export async function launchConnected(os, options) {
  const world = await launch(os, options);
  await world.user.tap('Add device', 2000);
  await world.user.tap(/^Roof vent/, 3000);
  return world;
}

export const assertNone = (faults) => assert.ok(faults.length === 0, `\n${[...new Set(faults)].join('\n')}`);
