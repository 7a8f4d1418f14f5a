import { View } from './View.mjs';

export const ROOT_TAG = 1;
export const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };

/** The window's tree of views: it lays them out, scrolls them and sends their events. */
export class Surface {
  root = new View(ROOT_TAG, 'Root', null);
  /** Every mounted view, by its tag. */
  views = new Map();
  /** Set by React. */
  handleEvent = null;
  eventPriority = PRIORITY.default;
  /** Goes up whenever the screen may have changed. */
  revision = 0;

  constructor(phone) {
    this.phone = phone;
    this.root.update({ props: {}, children: [] }, this);
  }

  get fontScale() {
    return this.phone.fontScale;
  }

  commit(children) {
    this.root.update({ props: {}, children }, this);
    this.layOut();
  }

  setDirectProps(view, props) {
    Object.assign(view.directProps, props);
    if (view.yoga) view.applyProps(this);
  }

  /** What a native component adds to the style that React gives it. */
  nativeStyleOf({ type, node }) {
    const { width, height, insets } = this.phone.window;
    if (type === 'RCTModalHostView') return { position: 'absolute', width, height };
    if (type !== 'RNCSafeAreaView') return null;
    const edges = ['Top', 'Right', 'Bottom', 'Left'].filter((edge) => node.props.edges[edge.toLowerCase()] !== 'off');
    return Object.fromEntries(edges.map((edge) => [`padding${edge}`, insets[edge.toLowerCase()]]));
  }

  viewAdded(view) {
    if (view === this.root) return;
    this.views.set(view.tag, view);
    if (view.type === 'RNCSafeAreaProvider') this.#reportInsets(view);
    if (view.type === 'RCTModalHostView') this.emit(view, 'Show');
    if (view.type === 'RNSScreen') ['WillAppear', 'Appear'].forEach((name) => this.emit(view, name));
    if (view.isInput && view.props.autoFocus) this.phone.loop.natively(() => this.phone.keyboard.focus(view));
  }

  viewRemoved(view) {
    this.views.delete(view.tag);
    this.phone.loop.natively(() => this.phone.keyboard.blur(view));
  }

  windowChanged() {
    for (const view of this.views.values()) {
      view.applyProps(this);
      if (view.type === 'RNCSafeAreaProvider') this.#reportInsets(view);
    }
    this.layOut();
  }

  layOut() {
    const { width, height } = this.phone.window;
    this.root.yoga.calculateLayout(width, height);
    this.revision++;
    this.root.readLayout((view) => view.props.onLayout && this.emit(view, 'Layout', { layout: view.layout }));
    for (const view of this.views.values()) {
      // Content that shrinks takes the scroll position with it.
      if (view.scroll.x > 0 || view.scroll.y > 0) this.scrollTo(view, view.scroll[view.scrollAxis]);
    }
  }

  /** Sends a view's event to the worklets that listen for it, and then to React. */
  emit(view, name, payload = {}, priority = PRIORITY.default) {
    const { loop, app, reanimated } = this.phone;
    const event = { target: view.tag, timestamp: loop.now(), ...payload };
    reanimated.emit(view, name, event);
    const nativeEvent = app.copy(event);
    loop.inApp(() => {
      this.eventPriority = priority;
      try {
        this.handleEvent(view.handle, `top${name}`, nativeEvent);
      } finally {
        this.eventPriority = PRIORITY.default;
      }
    });
  }

  /** Gives whether it moved, which it does not past either end. */
  scrollTo(view, offset) {
    const axis = view.scrollAxis;
    const extent = axis === 'x' ? 'width' : 'height';
    const [frame, content] = [view.layout, view.children.at(-1).layout];
    const reached = Math.max(0, Math.min(offset, content[extent] - frame[extent]));
    if (reached === view.scroll[axis]) return false;
    view.scroll = { ...view.scroll, [axis]: reached };
    this.revision++;
    const event = {
      contentOffset: view.scroll,
      contentSize: { width: content.width, height: content.height },
      layoutMeasurement: { width: frame.width, height: frame.height },
      contentInset: { top: 0, right: 0, bottom: 0, left: 0 },
      velocity: { x: 0, y: 0 },
    };
    this.emit(view, 'Scroll', event, PRIORITY.continuous);
    return true;
  }

  command(view, name, args) {
    const { keyboard } = this.phone;
    if (!view.yoga) return;
    if (name === 'scrollTo') this.scrollTo(view, view.scrollAxis === 'x' ? args[0] : args[1]);
    if (name === 'scrollToEnd') this.scrollTo(view, Infinity);
    if (name === 'focus') keyboard.focus(view);
    if (name === 'blur') keyboard.blur(view);
    if (name === 'synchronizeFocusedInputLayout') keyboard.synchronize();
  }

  #reportInsets(view) {
    const { width, height, insets } = this.phone.window;
    this.emit(view, 'InsetsChange', { insets, frame: { x: 0, y: 0, width, height } });
  }
}
