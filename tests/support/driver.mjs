/* global demo */
export const SMALL_PHONE = { width: 360, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const PHONE_ON_ITS_SIDE = { width: 844, height: 390 };
export const TABLET = { width: 1180, height: 820 };

/** Runs in the page. Notes each click, for `untilNotADoubleTap`. */
function noteClicks() {
  const note = ({ target, clientX, clientY }) => {
    const control = target.closest('[role]');
    const meaning = `${control?.ariaLabel} ${control?.ariaChecked}`;
    globalThis.lastClick = { control, meaning, x: clientX, y: clientY, atMs: performance.now() };
    setTimeout(() => (globalThis.lastClick.atMs = performance.now()), 0);
  };
  globalThis.addEventListener('click', note, true);
}

/** Runs in the page. Waits for as long as the app would ignore a click on a control that is new under the pointer. */
async function untilNotADoubleTap(control) {
  const last = globalThis.lastClick;
  if (!last || (last.control === control && last.meaning === `${control.ariaLabel} ${control.ariaChecked}`)) return;
  control.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = control.getBoundingClientRect();
  const isFarAway = Math.hypot(x + width / 2 - last.x, y + height / 2 - last.y) > 80;
  if (isFarAway && control.isConnected) return;
  while (performance.now() < last.atMs + 600) await new Promise((resolve) => setTimeout(resolve, 50));
}

/** Works the web demo as a person would. Shared by the browser tests and the screenshots. */
export function driver(page, url) {
  const app = {
    button: (name) => page.getByRole('button', { name, exact: true }),
    toggle: (name) => page.getByRole('switch', { name, exact: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    id: (testID) => page.getByTestId(testID),
    text: (text) => page.getByText(text).and(page.locator(':visible:not([aria-live])')),
    dialog: () => page.getByRole('dialog'),
    /** A click that is meant, which the app never takes for the second half of a double tap. */
    async press(control) {
      await control.evaluate(untilNotADoubleTap);
      await control.click();
    },
    /** Where a part is. Playwright measures nothing if it is rebuilt just after being found, as a saved row is once. */
    box: async (part) => (await part.filter({ visible: true }).boundingBox()) ?? app.box(part),
    tap: (name) => app.press(app.button(name)),
    tab: (name) => app.press(page.getByRole('tab', { name })),
    /** Lets simulated time go by at once. Needs page.clock installed. */
    pass: (ms) => page.clock.runFor(ms),

    async open(query = '') {
      await page.goto(url + query);
      await page.evaluate(noteClicks);
      await app.button('Add device').waitFor();
    },
    async add(name = 'Roof vent') {
      await app.tap('Add device');
      await app.tap(new RegExp(`^${name}, ID`));
      await app.loaded();
    },
    loaded: () => page.waitForFunction(() => demo.services.motor.store.getState().counters !== null),
    async connect(query, name) {
      await app.open(query);
      await app.add(name);
      await app.motor((motor) => {
        demo.heard = [];
        motor.heard.on(({ message }) => demo.heard.push(message));
      });
    },
    /** The messages that have reached the motor since connecting. */
    heard: () => page.evaluate(() => demo.heard),

    /** Runs a function in the page on the simulated motor that is open, or else the first. */
    motor: (change, argument) =>
      page.evaluate(`(${change})(
        demo.motors.find(({ id }) => id === demo.services.motor.store.getState().deviceId) ?? demo.motors[0],
        ${JSON.stringify(argument)},
      )`),
    world: (changes) => app.motor((motor, world) => motor.controller.changeWorld(world), changes),
    quirks: (changes) => app.motor((motor, quirks) => void Object.assign(motor.quirks, quirks), changes),
    mechanics: (changes) => app.motor((motor, it) => void Object.assign(motor.controller.drive.mechanics, it), changes),
    dropLink: () => page.evaluate(() => demo.radio.dropLinks()),

    /** Works one control of the demo's panel. */
    async panel(name) {
      await app.tap('Demo controls');
      await app.press(app.button(name).or(app.toggle(name)));
      await app.tap('Demo controls');
    },
    /** Taps Open or Close, and lets the run take its course. */
    async run(name, ms = 13_000) {
      await app.tap(name);
      await app.pass(ms);
    },
  };
  return app;
}
