import { isDeepStrictEqual } from 'node:util';

import Yoga from 'yoga-layout';

import { textMeasurer } from './text.mjs';
import { createYogaNode, restyle } from './yogaStyle.mjs';

const SWITCH_SIZE = { width: 51, height: 31 };
const NOWHERE = { x: 0, y: 0, width: 0, height: 0 };

const textOf = ({ props, children }) => props.text ?? children.map(textOf).join('');

/** One native view. React describes it with a new node, `{ view, props, children }`, at every change. */
export class View {
  parent = null;
  children = [];
  node = null;
  /** What React last committed, with `directProps` on top. */
  props = {};
  /** Set by an animation or by setNativeProps, without a render. */
  directProps = {};
  scroll = { x: 0, y: 0 };
  yoga = null;
  /** Its place in its parent. */
  layout = NOWHERE;

  /** @param handle React's own object for this view, which events are addressed to */
  constructor(tag, type, handle) {
    this.tag = tag;
    this.type = type;
    this.handle = handle;
  }

  get isText() {
    return this.type === 'RCTText';
  }

  get isInput() {
    return this.type.includes('TextInput');
  }

  get isDrawing() {
    return this.type.startsWith('RNSVGSvgView');
  }

  /** The axis that it scrolls along, if it does. */
  get scrollAxis() {
    if (this.type === 'AndroidHorizontalScrollView') return 'x';
    if (this.type !== 'RCTScrollView') return null;
    return this.props.horizontal ? 'x' : 'y';
  }

  get clips() {
    return this.props.overflow === 'hidden' || this.scrollAxis !== null;
  }

  get text() {
    return this.isText || this.isInput ? textOf(this.node) : undefined;
  }

  get role() {
    return this.props.role ?? this.props.accessibilityRole;
  }

  get label() {
    return this.props.accessibilityLabel ?? undefined;
  }

  /** A native modal is a window of its own, over the app's. */
  get isWindow() {
    return this.type === 'Root' || this.type === 'RCTModalHostView';
  }

  /** From its parent out to its window. */
  get ancestors() {
    return this.parent && !this.isWindow ? [this.parent, ...this.parent.ancestors] : [];
  }

  /** The children that are in the window: of a stack of screens, only the top one. */
  get shownChildren() {
    const children = this.type === 'RNSScreenStack' ? this.children.slice(-1) : this.children;
    return children.filter(({ props }) => props.display !== 'none' && props.activityState !== 0);
  }

  get isShown() {
    return this.parent ? this.parent.shownChildren.includes(this) && this.parent.isShown : this.type === 'Root';
  }

  /** This view and all that are shown inside it, back to front. */
  shownViews(found = []) {
    found.push(this);
    for (const child of this.shownChildren) child.shownViews(found);
    return found;
  }

  /** Its place in the window, after scrolling and sliding. */
  get box() {
    const box = { ...this.layout };
    for (const { translateX = 0, translateY = 0 } of this.props.transform ?? []) {
      box.x += typeof translateX === 'number' ? translateX : (parseFloat(translateX) / 100) * box.width;
      box.y += typeof translateY === 'number' ? translateY : (parseFloat(translateY) / 100) * box.height;
    }
    if (this.isWindow || !this.parent) return { ...box, x: 0, y: 0 };
    const { x, y } = this.parent.box;
    return { ...box, x: box.x + x - this.parent.scroll.x, y: box.y + y - this.parent.scroll.y };
  }

  /** Its size inside its padding and border. */
  get innerSize() {
    const edge = (side) => this.yoga.getComputedPadding(side) + this.yoga.getComputedBorder(side);
    const { width, height } = this.layout;
    return {
      width: width - edge(Yoga.EDGE_LEFT) - edge(Yoga.EDGE_RIGHT),
      height: height - edge(Yoga.EDGE_TOP) - edge(Yoga.EDGE_BOTTOM),
    };
  }

  /** Brings this view and those inside it up to date with a node. */
  update(node, surface) {
    if (node === this.node) return;
    const isNew = !this.node;
    // A prop that React changes is React's again.
    for (const key in this.directProps) if (node.props[key] !== this.node?.props[key]) delete this.directProps[key];
    this.node = node;
    this.yoga ??= createYogaNode();
    this.applyProps(surface);
    if (isNew) surface.viewAdded(this);

    const measure = this.#measurer(surface.fontScale);
    if (measure) this.#setMeasure(measure);
    else if (!this.isDrawing) this.#updateChildren(surface);
  }

  applyProps(surface) {
    const props = { ...this.node.props, ...surface.nativeStyleOf(this), ...this.directProps };
    restyle(this.yoga, this.props, props);
    this.props = props;
  }

  /** Takes over the places that Yoga has worked out anew, and tells of each that changed. */
  readLayout(onChange) {
    if (!this.yoga.hasNewLayout() || this.props.display === 'none') return;
    this.yoga.markLayoutSeen();
    const { left, top, width, height } = this.yoga.getComputedLayout();
    const before = this.layout;
    this.layout = { x: left || 0, y: top || 0, width: width || 0, height: height || 0 };
    if (before === NOWHERE || !isDeepStrictEqual(before, this.layout)) onChange(this);
    for (const child of this.children) child.readLayout(onChange);
  }

  remove(surface) {
    for (const child of this.children) child.remove(surface);
    surface.viewRemoved(this);
    this.yoga.free();
    Object.assign(this, { yoga: null, layout: NOWHERE, parent: null, children: [] });
  }

  #measurer(fontScale) {
    if (this.isText) return textMeasurer(this.node, fontScale);
    if (this.type.endsWith('Switch')) return () => SWITCH_SIZE;
    if (!this.isInput) return null;
    // A field scrolls its one line sideways.
    const text = this.props.text || this.props.placeholder || ' ';
    const size = textMeasurer({ props: { ...this.props, text } }, fontScale)(Infinity);
    return () => size;
  }

  #setMeasure(measure) {
    if (!this.measure) {
      const limit = (size, mode) => (mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : size);
      this.yoga.setMeasureFunc((roomWidth, widthMode, roomHeight, heightMode) => {
        const [maxWidth, maxHeight] = [limit(roomWidth, widthMode), limit(roomHeight, heightMode)];
        const { width, height } = this.measure(maxWidth);
        return { width: Math.min(width, maxWidth), height: Math.min(height, maxHeight) };
      });
    }
    this.measure = measure;
    this.yoga.markDirty();
  }

  #updateChildren(surface) {
    const before = this.children;
    this.children = this.node.children.map(({ view }) => view);
    for (const node of this.node.children) {
      node.view.parent = this;
      node.view.update(node, surface);
    }
    if (before.length === this.children.length && before.every((view, index) => view === this.children[index])) return;
    for (const view of before) this.yoga.removeChild(view.yoga);
    for (const view of before) if (!this.children.includes(view)) view.remove(surface);
    this.children.forEach((view, index) => this.yoga.insertChild(view.yoga, index));
  }
}
