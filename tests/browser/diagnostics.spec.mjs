import { readFile } from 'node:fs/promises';

import { expect, SMALL_PHONE, TABLET, test } from './app.mjs';

const WHOLLY = { ratio: 1 };

const scrollTo = (app, top) => app.id('diagnostics-page').evaluate((page, y) => (page.scrollTop = y), top);
const scrollTop = (app) => app.id('diagnostics-page').evaluate((page) => page.scrollTop);
const belowPageTop = (part) =>
  part.evaluate((element) => {
    const page = element.closest('[data-testid="diagnostics-page"]');
    return element.getBoundingClientRect().top - page?.getBoundingClientRect().top;
  });

/** Runs in the page. Lists every animated scroll, since a place that is passed on the way could be kept. */
function noteGlides() {
  const glides = [];
  const { prototype } = globalThis.Element;
  const { scroll } = prototype;
  prototype.scroll = function (options) {
    if (options.behavior === 'smooth') glides.push(options);
    scroll.call(this, options);
  };
  return glides;
}

/** The page mounts only what is near the view, so this scrolls down from the top until the part is there. */
async function find(app, part) {
  let top = 0;
  await expect(async () => {
    if ((await part.count()) > 0) return;
    await scrollTo(app, top);
    top += 500;
    await expect(part).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 90_000 });
  await part.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return part;
}

async function diagnose(app, name, query = '') {
  await app.connect(query, name);
  await app.tab('Diagnostics');
}

async function run(app, name, ms) {
  await scrollTo(app, 0);
  await app.run(name, ms);
}

const raiseFaults = (app, count) =>
  app.motor(({ controller }, last) => {
    for (let code = 100; code <= last; code++) controller.raiseFault(code, { persistent: code === last });
  }, 99 + count);

test('two taps take Coop door from unknown to a confirmed verdict, with no scrolling', async ({ app }) => {
  await diagnose(app, 'Coop door');
  await expect(app.id('verdict-headline')).toHaveText('Not tested yet');
  for (const name of ['Open', 'Close']) {
    await expect(app.button(name)).toBeInViewport(WHOLLY);
    await expect(app.button('Stop')).toBeInViewport(WHOLLY);
    await app.run(name, 22_000);
  }
  await expect(app.id('verdict-headline')).toHaveText(/^Tight at 6[1-3]\s%, both directions$/);
  await expect(app.id('verdict')).toBeInViewport(WHOLLY);
  await expect(app.id('profile-chart')).toBeInViewport(WHOLLY);
  await expect(app.id('profile-chart')).toContainText(/6[1-3] %.*mA.*Position, % open/);
  expect(await scrollTop(app)).toBe(0);
});

test('a healthy motor runs freely, and two nudges wipe neither the verdict nor the chart', async ({ app }) => {
  await diagnose(app);
  await app.run('Open');
  await app.run('Close');
  for (const name of ['Open', 'Close']) {
    await app.run(name, 600);
    await app.run('Stop', 600);
  }
  await expect(app.id('verdict-headline')).toHaveText('Runs freely');
  const chart = await app.box(app.id('profile-chart'));
  for (const direction of ['opening', 'closing']) {
    expect((await app.box(app.id(`profile-${direction}`))).width).toBeGreaterThan(chart.width * 0.7);
  }
  await expect(app.id('totalCycles')).not.toHaveText('412');
});

test('a trip is drawn above its threshold, and stays in grey once the place has been passed', async ({ app }) => {
  await diagnose(app);
  await app.run('Open', 7000);
  await app.mechanics({ jammed: true });
  await app.pass(3000);
  await expect(app.id('verdict-headline')).toHaveText(/^Tripped at \d+\s%, opening$/);
  await expect(app.id('profile-chart')).toContainText(/Threshold 4000 mA[45]\d{3} mA/);

  await app.mechanics({ jammed: false });
  await app.run('Acknowledge', 2000);
  await app.run('Open');
  await expect(app.id('finding-noLongerSeen')).toContainText(/Tripped.*No longer seen, since run 2/);
  await expect(app.id('profile-before')).toBeVisible();
  await expect(app.id('profile-trip')).toHaveCount(0);
});

test('a run is drawn as it goes, and tapping it afterwards shows its own chart and figures', async ({ app }) => {
  await diagnose(app, 'Coop door');
  await app.run('Open', 5000);
  await expect(app.id('profile-now')).toBeVisible();
  await app.pass(10_000);
  await expect(app.id('profile-now')).toHaveCount(0);

  await app.press(await find(app, app.button(/^Run 1\. Opening, 35 % to 100 %/)));
  await expect(app.id('run-chart-1')).toBeInViewport(WHOLLY);
  await expect(app.id('run-chart-1')).toContainText(/6[1-3] %/);
  await expect(app.id('run-1')).toContainText(/Running peak2\d{3}\smA/);
});

test('a nudge gets no all-clear, and older runs are folded', async ({ app }) => {
  await diagnose(app);
  for (let count = 0; count < 4; count++) {
    await app.run('Open', 300);
    await app.run('Stop', 300);
  }
  await expect(await find(app, app.text(/^Runs seen/))).toHaveText('Runs seen: 4');
  await expect(await find(app, app.id('run-4'))).toContainText('too short to test');
  await expect(app.id('run-1')).toHaveCount(0);
  await app.press(await find(app, app.button('Show all 4 runs')));
  await find(app, app.id('run-1'));
});

test('one tap carries the suggested settings to Config, unsaved', async ({ app }) => {
  await diagnose(app);
  await app.run('Open');
  await app.run('Close');
  const suggestion = await find(app, app.id('suggestion-maxRunS'));
  const [, suggestedS] = (await suggestion.textContent()).match(/^Maximum run duration(\d+)\ssNow 30\ss\. \w+/);
  await app.tap('Use in Config');
  await expect(app.field('Maximum run duration')).toHaveValue(suggestedS);
  await expect(app.button('Save')).toBeEnabled();
  expect(await app.heard()).toEqual([{ cmd: 'open' }, { cmd: 'close' }]);
});

test('a browser with no share sheet saves the report as a text file', async ({ app, page }) => {
  await page.addInitScript('delete Navigator.prototype.share');
  await diagnose(app, 'Coop door');
  await app.run('Open', 15_000);
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share report')]);
  expect(download.suggestedFilename()).toBe('Motor-report-Coop-door.txt');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Firmware: 1\.3\.0.*NOW: .*6[1-3] %/s);
});

test('a jam says to run it again, is still present if it trips again, and is new after healthy runs', async ({
  app,
}) => {
  const jam = async () => {
    await app.mechanics({ jammed: true });
    await run(app, 'Open', 3000);
  };
  await diagnose(app);
  await jam();
  await expect(app.id('fault-12')).toContainText('Clear any obstruction');
  await expect(app.button('Acknowledge')).toBeInViewport(WHOLLY);
  await expect(app.id('fault-reminder')).toHaveCount(0);
  await expect(app.id('diagnostics-disabled-reason')).toHaveCount(0);
  await app.run('Acknowledge', 2000);
  await expect(app.id('recheck-12')).toContainText('run it again to check');

  await jam();
  await expect(app.id('fault-12')).toContainText('Condition still present');
  await app.dropLink();
  await app.run('Reconnect', 3000);
  await expect(app.id('fault-12')).toContainText('Condition still present');

  await app.mechanics({ jammed: false });
  await app.run('Acknowledge', 2000);
  await run(app, 'Open');
  await run(app, 'Close');
  await expect(app.id('recheck-12')).toHaveCount(0);
  await jam();
  await expect(app.id('fault-12')).toBeVisible();
  await expect(app.id('fault-12')).not.toContainText('Condition still present');
});

test('of 200 faults only those near the view are mounted, and the last can be reached', async ({ app, page }) => {
  await app.connect();
  await raiseFaults(app, 200);
  await app.pass(60_000);
  await app.press(app.id('fault-banner'));
  await expect(app.text('Active faults: 200')).toBeInViewport();
  const mounted = page.getByTestId(/^fault-\d+$/);
  await expect(mounted.nth(3)).toBeAttached();
  expect(await mounted.count()).toBeLessThan(15);

  await expect(await find(app, app.id('fault-299'))).toBeInViewport();
  expect(await mounted.count()).toBeLessThan(15);
  await app.press(await find(app, app.button('Show fewer faults')));
  await expect(mounted).toHaveCount(3);
});

test('a fault raised while the list is out of view shows a way to it, and one that will not go says so', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await diagnose(app);
  await find(app, app.id('totalRunS'));
  await raiseFaults(app, 1);
  await app.press(app.id('fault-reminder'));
  await expect(app.id('fault-100')).toBeInViewport(WHOLLY);
  await expect(app.id('fault-reminder')).toHaveCount(0);
  await app.run('Acknowledge', 3000);
  await expect(app.id('fault-100')).toContainText(/Unknown fault 100.*Condition still present/s);
});

test('the trace can be touched to read a value, stays paused, and lines up with position', async ({ app, page }) => {
  await diagnose(app);
  await app.run('Open', 20_000);
  const chart = await find(app, app.id('live-trace'));
  await app.pass(1000);
  const edges = (line) =>
    chart
      .locator(`path[stroke="${line}"]`)
      .evaluate((path) => ({ left: path.getBBox().x, width: path.getBBox().width }));
  await app.tap('Pause trace');
  const { left, width } = await edges('#007c8c');
  expect(await edges('#005fc4')).toEqual({ left: expect.closeTo(left, 0), width: expect.closeTo(width, 0) });

  await chart.click({ position: { x: left + width * 0.35, y: 100 } });
  await expect(app.id('trace-readout')).toHaveText(/^\d+\.\d\ss earlier: 1\d{3}\smA at \d+\s%$/);
  await chart.click({ position: { x: 70, y: 100 } });
  await app.pass(70_000);
  await expect(app.id('trace-readout')).toContainText('no report');
  await app.tap('Resume trace');
  await expect(app.id('trace-readout')).toContainText('Highest in view: 0 mA');
  expect(await page.locator('path[d*="NaN"]').count()).toBe(0);
});

test('an empty and a one-point trace draw cleanly', async ({ app, page }) => {
  await diagnose(app);
  await page.evaluate('demo.services.motor.history.close()');
  await find(app, app.id('live-trace'));
  await expect(app.id('trace-readout')).toHaveText('No readings in view');
  await page.evaluate(
    "demo.services.motor.history.recordStatus({ state: 'opening', positionPct: 5, currentMa: 900 }, null)",
  );
  await expect(app.id('trace-readout')).toContainText('Highest in view: 900 mA');
  expect(await app.id('live-trace').innerHTML()).not.toMatch(/NaN|Infinity/);
});

test('rotating keeps the paused trace, the unfolded run, the open Link section and the place', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 960, height: 600 });
  await app.connect();
  await app.run('Open');
  await app.press(await find(app, app.button('Show link details')));
  await app.press(await find(app, app.button(/^Run 1\./)));
  await expect.poll(() => belowPageTop(app.id('run-1'))).toBeCloseTo(0, -1);
  await app.pass(1000);
  await (await find(app, app.id('live-trace'))).click();
  const readout = await app.id('trace-readout').textContent();
  await app.button('Resume trace').evaluate((button) => button.scrollIntoView({ block: 'start' }));
  await app.pass(70_000);
  const place = await belowPageTop(app.id('live-trace'));
  const glides = await page.evaluateHandle(noteGlides);

  for (const size of [
    { width: 600, height: 960 },
    { width: 960, height: 600 },
  ]) {
    const isUpright = size.width < size.height;
    await page.setViewportSize(size);
    await expect(page.getByRole('tab')).toHaveCount(isUpright ? 3 : 2);
    if (isUpright) await app.tab('Diagnostics');
    await expect.poll(() => belowPageTop(app.id('live-trace'))).toBeCloseTo(place, -1);
    await expect(app.id('trace-readout')).toHaveText(readout);
  }
  await app.pass(1000);
  expect(await glides.jsonValue()).toEqual([]);
  await expect(await find(app, app.button(/^Run 1\./))).toHaveAttribute('aria-expanded', 'true');
  await expect(app.button('Hide link details')).toBeAttached();
  expect(await app.heard()).toEqual([{ cmd: 'open' }]);
});

test('beside the Dashboard, nothing shows twice and the finding is on the first screen', async ({ app, page }) => {
  await page.setViewportSize(TABLET);
  await app.connect('', 'Coop door');
  await app.run('Open', 15_000);
  await expect(app.button('Open')).toHaveCount(1);
  await expect(app.id('diagnostics-position')).toHaveCount(0);
  await expect(app.id('profile-chart')).toBeInViewport(WHOLLY);
  await expect(app.id('finding-possible')).toBeInViewport();
});

test('a reconnect keeps the runs and marks the gap', async ({ app }) => {
  await diagnose(app, 'Skylight');
  await app.run('Open', 2000);
  await app.dropLink();
  await app.run('Reconnect', 30_000);
  await expect(await find(app, app.id('run-1'))).toContainText(/Link lost during the run.*Seen only in part/s);
  await expect(app.id('run-2')).toContainText('Seen only in part');
  await expect(app.text('The link was down here')).toHaveCount(1);
});

test('wired inputs follow the motor, and Refresh reads the counters', async ({ app }) => {
  await diagnose(app);
  await app.panel('Wired close switch');
  await expect(app.id('inputClose')).toHaveText('Active');
  await expect(app.id('inputOpen')).toHaveText('Inactive');
  await app.motor((motor) => (motor.controller.counters.totalRunS = 11_747));
  await app.press(await find(app, app.button('Refresh')));
  await expect(app.id('totalRunS')).toHaveText('11747 s (3 h 16 min)');
});

test('the Link log is one list in time order, with damage, and holds still while it is read', async ({ app, page }) => {
  await diagnose(app);
  await app.run('Open');
  await app.run('Stop', 500);
  await page.evaluate(`demo.services.linkLog.damaged('status', '{"st":', 'not JSON')`);
  await app.press(await find(app, app.button('Show link details')));
  const log = await find(app, app.id('link-log'));
  await expect(app.id('link-facts')).toContainText(/Firmware\d.*MTU185\sbytes.*Dropped messages1/s);
  await expect(log).toContainText(/\d\d:\d\d:\d\d\.\d{3} received status.*Damaged: not JSON.*"ok":true.*"stop"/s);
  expect(await log.getByTestId(/^link-(sent|received)$/).count()).toBeLessThan(25);

  await log.evaluate((list) => (list.scrollTop = 30));
  await expect(app.text('Paused. Scroll to the top')).toBeVisible();
  await page.evaluate(`demo.services.linkLog.damaged('status', 'later', 'not JSON')`);
  await app.pass(3000);
  await expect(log).not.toContainText('later');
  await log.evaluate((list) => (list.scrollTop = 0));
  await expect(log).toContainText('later');
});
