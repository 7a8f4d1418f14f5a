import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

import { bundleFile, compile, HAS_COMPILER, PHONES } from '../../scripts/phoneBundles.mjs';

for (const os of PHONES) {
  test(`${os}: the bundle has the real radio, no simulator and one icon font`, () => {
    const { sources } = JSON.parse(readFileSync(`${bundleFile(os)}.map`, 'utf8'));
    const count = (pattern) => sources.filter((source) => pattern.test(source)).length;
    assert.equal(count(/BlePlxPort/), 1);
    assert.equal(count(/^\/?src\/(simulator|demo)\//), 0);
    assert.equal(count(/vector-icons.*\.ttf/), 1);
  });

  test(`${os}: Hermes compiles the bundle, to under 5 MB`, { skip: !HAS_COMPILER }, () => {
    assert.ok(statSync(compile(os)).size < 5e6);
  });
}
