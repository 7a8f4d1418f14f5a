import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PHONES } from '../../scripts/phoneBundles.mjs';
import { assertNone, launchConnected } from './launch.mjs';
import { Phone } from './standIn/Phone.mjs';
import { User } from './User.mjs';

for (const os of PHONES) {
  test(`${os}: a press on a saved row that has only just appeared counts, and the row can then be swiped`, async () => {
    const first = await launchConnected(os);
    await first.user.goBack();
    const phone = new Phone(first.phone.bundle);
    first.phone.storage.forEach((value, key) => phone.storage.set(key, value));
    const user = new User(phone);
    // A scroll view takes any touch in the clock's first 16 ms for the end of a fling.
    await user.pass(100);
    phone.launch();
    await user.until(() => user.find(/^Roof vent,/));

    const finger = await user.press(/^Roof vent,/);
    await user.pass(300);
    finger.lift();
    await user.until('Connected');

    await user.pass(1000);
    await user.goBack();
    await user.swipe(/^Roof vent,/, -200);
    assert.ok(user.find('Rename Roof vent'));
    assertNone(phone.problems);
  });
}
