/** What React's renderer calls to build views and to measure them. */
import { PRIORITY } from './Surface.mjs';
import { View } from './View.mjs';

/** The key has Worklets pass a node to the UI thread as it is, like the native object that it stands for. */
const nodeOf = (view, props, children) => ({ view, props, children, REANIMATED_MAGIC_KEY: true });

const numbersOf = ({ x, y, width, height }) => [x, y, width, height];

/** Its place in the window if nothing were scrolled. */
function placeInContent(view) {
  const layouts = [view, ...view.ancestors].map(({ layout }) => layout);
  return { x: layouts.reduce((sum, { x }) => sum + x, 0), y: layouts.reduce((sum, { y }) => sum + y, 0) };
}

function createMeasuring({ surface, loop: { untimed } }) {
  const inParentAndWindow = untimed((view) => [...numbersOf(view.layout), view.box.x, view.box.y]);
  const inWindow = untimed((view) => numbersOf(view.box));
  const inAncestor = untimed((view, ancestor) => {
    const [inner, outer] = [placeInContent(view), placeInContent(ancestor)];
    return numbersOf({ ...view.layout, x: inner.x - outer.x, y: inner.y - outer.y });
  });
  return {
    measure: ({ view }, done) => done(...inParentAndWindow(view)),
    measureInWindow: ({ view }, done) => done(...inWindow(view)),
    measureLayout: ({ view }, ancestor, fail, done) => (view.yoga ? done(...inAncestor(view, ancestor.view)) : fail()),
    getBoundingClientRect: ({ view }) => inWindow(view),
    setNativeProps: untimed(({ view }, props) => {
      surface.setDirectProps(view, props);
      surface.layOut();
    }),
  };
}

/** Android crashes on a number that is not one, and both systems draw nothing for such a path. */
function refuseBadNumbers(phone, type, props) {
  for (const key in props) {
    const value = props[key];
    const isBadNumber = typeof value === 'number' && !Number.isFinite(value);
    if (isBadNumber || (key === 'd' && /NaN|Infinity|undefined/.test(value))) {
      phone.problems.push(`${type} was given ${key} = ${value}`);
    }
  }
}

export function createUiManager(phone) {
  const { surface, loop } = phone;
  function withProps({ view, props }, changes, children) {
    if (phone.checksProps) refuseBadNumbers(phone, view.type, changes);
    return nodeOf(view, { ...props, ...changes }, children);
  }
  return {
    ...createMeasuring(phone),
    createNode: (tag, type, rootTag, props, handle) => withProps({ view: new View(tag, type, handle) }, props, []),
    cloneNodeWithNewChildren: ({ view, props }) => nodeOf(view, props, []),
    cloneNodeWithNewProps: (node, changes) => withProps(node, changes, node.children),
    cloneNodeWithNewChildrenAndProps: (node, changes) => withProps(node, changes, []),
    appendChild: (parent, child) => void parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => void set.push(child),
    completeRoot: loop.untimed((rootTag, children) => surface.commit(children)),
    registerEventHandler: (handler) => void (surface.handleEvent = handler),
    dispatchCommand: ({ view }, name, args) => void loop.natively(() => surface.command(view, name, args)),
    findShadowNodeByTag_DEPRECATED: (tag) => surface.views.get(tag)?.node,
    setIsJSResponder({ view }, isResponder, blocksNative) {
      phone.responder = isResponder ? { view, blocksNative } : null;
    },
    sendAccessibilityEvent() {},
    configureNextLayoutAnimation() {},
    unstable_DefaultEventPriority: PRIORITY.default,
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_ContinuousEventPriority: PRIORITY.continuous,
    unstable_IdleEventPriority: PRIORITY.idle,
    unstable_getCurrentEventPriority: () => surface.eventPriority,
  };
}

/** What a component's ref calls. */
export function createDom(phone) {
  const { root } = phone.surface;
  return {
    ...createMeasuring(phone),
    linkRootNode(rootTag, handle) {
      root.handle = handle;
      return nodeOf(root, {}, []);
    },
    isConnected: ({ view }) => view.yoga !== null,
    getParentNode: ({ view }) => view.parent?.handle,
    getChildNodes: ({ view }) => view.children.map(({ handle }) => handle),
    getTagName: ({ view }) => `RN:${view.type}`,
  };
}
