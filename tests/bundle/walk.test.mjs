import { test } from 'node:test';

import { PHONES } from '../../scripts/phoneBundles.mjs';
import { assertNone, launch } from './launch.mjs';
import { WINDOWS } from './standIn/Phone.mjs';
import { walk } from './walk.mjs';

const FONT_SCALES = { normal: 1, double: 2 };

for (const os of PHONES) {
  for (const [device, window] of Object.entries(WINDOWS)) {
    for (const [size, fontScale] of Object.entries(FONT_SCALES)) {
      test(`${os}: every screen works and fits on ${device}, at ${size} text size`, async () => {
        const world = await launch(os, { window, fontScale });
        const faults = await walk(world);
        assertNone([...world.phone.problems, ...faults]);
      });
    }
  }
}
