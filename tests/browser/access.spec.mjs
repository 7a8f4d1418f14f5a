import { AxeBuilder } from '@axe-core/playwright';

import { expect, TABLET, test } from './app.mjs';

/** Visits every screen, each in a busy state, and checks it. */
async function tour(app, check, { wide = false } = {}) {
  await app.open();
  await check('empty list');
  await app.tap('Add device');
  await expect(app.text('Motors nearby: 3')).toBeVisible();
  await check('scan');
  await app.tap(/^Coop door/);
  await app.loaded();
  await app.run('Open', 14_000);
  await app.motor(({ controller }) => controller.raiseFault(21));
  await app.tap('Increase setpoint');
  await check('dashboard');
  await app.tab('Config');
  await check('dialog');
  await app.tap('Discard changes');
  await app.field('Overcurrent threshold').fill('4,000');
  await check('config');
  await app.tap('Discard');
  await app.tab(wide ? 'Dashboard' : 'Diagnostics');
  await app.tap('Show link details');
  await check('diagnostics');
  await app.dropLink();
  await check('connection lost');
  await app.tap('Back');
  await check('device list');
  await app.tap('Options for Coop door');
  await app.tap('Rename');
  await check('rename');
}

for (const [name, viewport] of [['phone'], ['tablet', TABLET]]) {
  test(`no serious axe finding on a ${name}`, async ({ app, page }) => {
    if (viewport) await page.setViewportSize(viewport);
    const found = [];
    const check = async (screen) => {
      await app.pass(1000);
      const { violations } = await new AxeBuilder({ page }).analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          found.push(`${screen}: ${id}: ${nodes[0].html.slice(0, 200)}`);
      }
    };
    await tour(app, check, { wide: Boolean(viewport) });
    expect(found).toEqual([]);
  });
}

/** Scales text as a phone's font setting does, and lists what is cut off. It skips what a phone does not scale. */
function clippedText(scale) {
  const shown = (element) =>
    element.checkVisibility() &&
    !element.closest('[aria-hidden="true"], [aria-live], svg, [role="tablist"], [data-testid="signal"]');
  const texts = [...document.querySelectorAll('#root *')]
    .filter(
      (element) =>
        element.matches('input:not([role="switch"])') || [...element.childNodes].some((node) => node.nodeType === 3),
    )
    .filter(shown);
  const sizes = texts.map(
    (element) => (element.dataset.size ??= Number.parseFloat(getComputedStyle(element).fontSize)),
  );
  texts.forEach((element, index) => (element.style.fontSize = `${sizes[index] * scale}px`));

  return texts
    .filter((element) => {
      const box = element.getBoundingClientRect();
      const holder = element.closest('[role="button"], [role="switch"]')?.getBoundingClientRect() ?? {
        left: 0,
        right: innerWidth,
      };
      const spills = box.left < Math.max(0, holder.left) - 1 || box.right > Math.min(innerWidth, holder.right) + 1;
      const cut = element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1;
      return spills || cut;
    })
    .map((element) => element.textContent || element.value);
}

for (const scale of [1, 2]) {
  test(`nothing clips at 320 wide with text at ${scale}x`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    const clipped = [];
    await tour(app, async (screen) => {
      await app.pass(1000);
      clipped.push(...(await page.evaluate(clippedText, scale)).map((text) => `${screen}: ${text}`));
    });
    expect(clipped).toEqual([]);
  });
}
