import { PRIORITY } from './standIn/Surface.mjs';

const PRESS_MS = 80;
/** Long enough for a screen to settle, and for the next tap not to be half of a double tap. */
const PAUSE_MS = 800;
const WAIT_MS = 10_000;
/** How far a finger moves before the system takes it for a scroll or a swipe. */
const SLOP = 10;
const GESTURE = { undetermined: 0, began: 2, active: 4, ended: 5 };
const WORKLET_ACTION = 1;
const TAB_NAME = /^(Dashboard|Diagnostics|Config)( and Diagnostics)?(,.*)?$/;

const matches = (wanted, text) => {
  const plain = text?.replaceAll('\u00a0', ' ');
  return plain !== undefined && (typeof wanted === 'string' ? plain === wanted : wanted.test(plain));
};
const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
const contains = ({ x, y, width, height }, at) => at.x >= x && at.x <= x + width && at.y >= y && at.y <= y + height;
const scrollerOf = (view) => view.ancestors.find(({ scrollAxis }) => scrollAxis === 'y');

export const nameOf = (view) => view.label ?? view.text ?? view.props.testID ?? view.type;

/** The view that a finger at this point touches. */
function viewAt(view, point) {
  const { pointerEvents } = view.props;
  const isInside = contains(view.box, point);
  if (pointerEvents === 'none' || (view.clips && !isInside)) return null;
  const inFront = view.shownChildren.toSorted((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0)).reverse();
  for (const child of pointerEvents === 'box-only' ? [] : inFront) {
    const touched = viewAt(child, point);
    if (touched) return touched;
  }
  return isInside && pointerEvents !== 'box-none' ? view : null;
}

/** Works the app on a stand-in phone as a person would: by what is shown, and only where a finger can reach. */
export class User {
  constructor(phone) {
    this.phone = phone;
  }

  get views() {
    return this.phone.surface.root.shownViews();
  }

  get texts() {
    return this.views.filter(({ isText }) => isText).map(({ text }) => text);
  }

  /** What can be scrolled up and down, which is nothing behind a dialog. */
  get scrollers() {
    return (this.byId('dialog')?.shownViews() ?? this.views).filter(({ scrollAxis }) => scrollAxis === 'y');
  }

  /** The frontmost view of this accessible name, or failing that of this text. */
  find(name) {
    const { views } = this;
    return views.findLast(({ label }) => matches(name, label)) ?? views.findLast(({ text }) => matches(name, text));
  }

  byId = (testID) => this.views.findLast(({ props }) => props.testID === testID);
  shows = (text) => this.texts.some((each) => matches(text, each));
  /** A tablet shows Diagnostics beside the Dashboard, under one tab. */
  tab = (name) => this.views.findLast(({ label }) => TAB_NAME.test(label) && label.includes(name));
  openTab = (name) => this.tap(this.tab(name));
  field = (name) => this.views.findLast(({ isInput, label }) => isInput && matches(name, label));
  pass = (ms) => this.phone.loop.run(ms);

  /** Lets time pass until the screen passes a test, or shows a text. */
  async until(wanted, atMostMs = WAIT_MS) {
    const { loop, surface } = this.phone;
    const test = typeof wanted === 'function' ? wanted : () => this.shows(wanted);
    let [testedRevision, hasPassed] = [-1, false];
    const isDone = () => {
      if (testedRevision !== surface.revision) hasPassed = Boolean(test());
      testedRevision = surface.revision;
      return hasPassed;
    };
    if (await loop.run(atMostMs, isDone)) return;
    throw new Error([`Waited in vain for ${wanted}`, ...this.phone.problems].join('\n'));
  }

  /** What is over the middle of a view, if anything is. */
  coverOf(view) {
    const { window, keyboard } = this.phone;
    const point = centreOf(view.box);
    if (keyboard.height > 0 && point.y > window.height - keyboard.height) return 'the keyboard';
    const touched = this.#viewAt(point);
    if (touched === view || touched?.ancestors.includes(view)) return null;
    return touched ? nameOf(touched) : 'the edge of the screen';
  }

  /** Scrolls to a view if it is not in reach. */
  async reach(target) {
    const view = target?.tag ? target : this.find(target);
    if (!view) throw new Error(`There is no ${target}`);
    const scroller = scrollerOf(view);
    if (scroller && this.coverOf(view)) {
      await this.scroll(scroller, centreOf(view.box).y - centreOf(scroller.box).y);
    }
    const cover = this.coverOf(view);
    if (cover) throw new Error(`${nameOf(view)} is behind ${cover}`);
    return view;
  }

  /** Reaches a view, by its name or its testID, that a long list builds only when it comes near. */
  async scrollUntil(name) {
    const find = () => this.byId(name) ?? this.find(name);
    for (const scroller of this.scrollers) {
      if (!find()) await this.scroll(scroller, -Infinity);
      while (!find() && (await this.scroll(scroller, this.phone.window.height / 2)));
    }
    return this.reach(find() ?? name);
  }

  /** Gives whether it moved. */
  async scroll(scroller, distance) {
    const hasMoved = this.phone.surface.scrollTo(scroller, scroller.scroll.y + distance);
    await this.pass(PAUSE_MS / 2);
    return hasMoved;
  }

  /** Puts a finger on a control, and gives the ways to go on. */
  async press(target) {
    const control = await this.reach(target);
    const point = centreOf(control.box);
    const view = this.#viewAt(point);
    this.#touch(view, 'TouchStart', point);
    await this.pass(PRESS_MS);
    return {
      lift: () => this.#touch(view, 'TouchEnd', point),
      slipAndLift: async (dx, dy) => {
        const end = { x: point.x + dx, y: point.y + dy };
        const isTaken = this.#systemTakesTouch(view, dx, dy);
        this.#touch(view, isTaken ? 'TouchCancel' : 'TouchMove', end);
        await this.pass(PRESS_MS);
        if (!isTaken) this.#touch(view, 'TouchEnd', end);
      },
    };
  }

  async tap(target, thenMs = PAUSE_MS) {
    (await this.press(target)).lift();
    await this.pass(thenMs);
  }

  async toggle(name) {
    const control = await this.reach(name);
    if (!control.type.endsWith('Switch')) return this.tap(control);
    const isOn = control.props.value ?? control.props.on;
    this.phone.surface.emit(control, 'Change', { value: !isOn }, PRIORITY.discrete);
    await this.pass(PAUSE_MS);
  }

  async type(name, text) {
    const { keyboard } = this.phone;
    const field = this.field(name);
    if (!field) throw new Error(`There is no field ${name}`);
    if (keyboard.focused !== field) keyboard.focus(await this.reach(field));
    await this.pass(PAUSE_MS);
    keyboard.type(text);
    await this.pass(PAUSE_MS);
  }

  async hideKeyboard() {
    this.phone.keyboard.blur(this.phone.keyboard.focused);
    await this.pass(PAUSE_MS);
  }

  /** Answers the system's time picker, which must be open. */
  async pickTime(hour, minute) {
    const { phone } = this;
    const timestamp = new Date(phone.wallMs()).setHours(hour, minute);
    if (phone.os === 'android') {
      phone.loop.inApp(() => phone.answerTimePicker({ action: 'timeSetAction', timestamp, utcOffset: 0 }));
    } else {
      const wheel = this.views.find(({ type }) => type === 'RNDateTimePicker');
      phone.surface.emit(wheel, 'Change', { timestamp, utcOffset: 0 }, PRIORITY.discrete);
      await this.pass(PAUSE_MS);
      await this.tap('Confirm');
    }
    await this.pass(PAUSE_MS);
  }

  /** Drags a row sideways. */
  async swipe(target, translationX) {
    const { gestures, surface, reanimated, broadcast } = this.phone;
    const tags = (await this.reach(target)).ancestors.map(({ tag }) => tag);
    const pan = [...gestures.values()].find(
      ({ kind, viewTag }) => kind === 'PanGestureHandler' && tags.includes(viewTag),
    );
    const steps = [
      ['GestureHandlerStateChange', { oldState: GESTURE.undetermined, state: GESTURE.began, translationX: 0 }],
      ['GestureHandlerStateChange', { oldState: GESTURE.began, state: GESTURE.active, translationX: 0 }],
      ['GestureHandlerEvent', { state: GESTURE.active, translationX }],
      ['GestureHandlerStateChange', { oldState: GESTURE.active, state: GESTURE.ended, translationX }],
    ];
    for (const [name, step] of steps) {
      const event = { handlerTag: pan.id, translationY: 0, velocityX: 0, velocityY: 0, ...step };
      if (pan.actionType === WORKLET_ACTION) reanimated.emit(surface.views.get(pan.viewTag), name, event);
      else broadcast(`on${name}`, event);
      await this.pass(PRESS_MS);
    }
    await this.pass(PAUSE_MS);
  }

  /** Android's back button. On iOS, the header's. */
  async goBack() {
    if (this.phone.os === 'ios') return this.tap('Back');
    this.phone.broadcast('hardwareBackPress');
    await this.pass(PAUSE_MS);
  }

  #viewAt(point) {
    const frontWindow = this.views.findLast(({ isWindow }) => isWindow);
    return viewAt(frontWindow, point);
  }

  #touch(view, name, { x, y }) {
    const { surface, loop } = this.phone;
    const at = { pageX: x, pageY: y, locationX: x - view.box.x, locationY: y - view.box.y };
    const touch = { identifier: 0, target: view.tag, timestamp: loop.now(), ...at };
    const touches = name === 'TouchStart' || name === 'TouchMove' ? [touch] : [];
    surface.emit(view, name, { ...touch, touches, changedTouches: [touch] }, PRIORITY.discrete);
  }

  /** A scroll cancels a touch unless its view forbids that, and so does iOS 26's swipe back from anywhere. */
  #systemTakesTouch(view, dx, dy) {
    const { os, responder } = this.phone;
    if (Math.abs(dy) > SLOP && scrollerOf(view)) return !responder?.blocksNative;
    const screen = view.ancestors.find(({ parent }) => parent?.type === 'RNSScreenStack');
    if (os !== 'ios' || dx <= SLOP || !screen || screen === screen.parent.children[0]) return false;
    return screen.props.gestureEnabled !== false && screen.props.fullScreenSwipeEnabled !== 'false';
  }
}
