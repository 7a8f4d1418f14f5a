import { nameOf } from './User.mjs';

/** Less than this is not seen. */
const SLACK = 1;
const AXES = [
  { axis: 'x', extent: 'width' },
  { axis: 'y', extent: 'height' },
];

const isControl = ({ isInput, role }) => isInput || /button|switch|tab$|link|checkbox|radio|adjustable/.test(role);
const matters = (view) => (view.isText ? view.text.trim() !== '' : isControl(view) || view.isDrawing);
const isTransparent = ({ props }) => props.opacity === 0;

/** How far a view reaches past either end of another, along one axis. */
function overhang(inner, outer, { axis, extent }) {
  return Math.max(outer[axis] - inner[axis], inner[axis] + inner[extent] - (outer[axis] + outer[extent]));
}

/** The first box that it does not fit in. What scrolls has only to fit in the content that scrolls. */
function overflowOf(view, direction) {
  const { box } = view;
  let inner = view;
  let floats = false;
  for (const outer of view.ancestors) {
    if (outer.scrollAxis === direction.axis) {
      return outer.layout[direction.extent] < SLACK ? 'is in a scrolling box that has no size' : null;
    }
    // A row that has been swiped aside is meant to be partly out of sight.
    if (inner.props.transform?.some(({ translateX }) => translateX) && outer.clips) return null;
    // What is placed absolutely is meant to leave its parent, and is cut only by a box that clips.
    floats ||= inner.props.position === 'absolute';
    const beyond = overhang(box, outer.box, direction);
    const clips = outer.clips || outer.isWindow || outer.parent.scrollAxis !== null;
    if (beyond > SLACK && (clips || !floats)) {
      const isOffScreen = overhang(box, view.ancestors.at(-1).box, direction) > SLACK && direction.axis === 'x';
      const by = `by ${Math.round(beyond)} points`;
      return isOffScreen ? 'is off the side' : `is cut off by its box, in ${direction.extent}, ${by}`;
    }
    inner = outer;
  }
  return null;
}

function textFaultOf(view) {
  if (view.props.adjustsFontSizeToFit) return null;
  const room = view.innerSize;
  const { height, isShortened } = view.measure(room.width);
  if (isShortened) return 'is cut short by its limit of lines';
  return height > room.height + SLACK ? 'is cut off by its own height' : null;
}

function faultOf(view) {
  const { width, height } = view.layout;
  if (width < SLACK || height < SLACK) return 'has no size';
  const [sideways, upright] = AXES.map((direction) => overflowOf(view, direction));
  return sideways ?? upright ?? (view.isText || view.isInput ? textFaultOf(view) : null);
}

/** A dialog may scroll only once it has grown to nearly all the height that it is left. */
function squeezedDialogs({ surface, window, keyboard }) {
  const room = window.height - window.insets.top - window.insets.bottom - keyboard.height;
  const hidesContent = ({ scrollAxis, layout, children }) =>
    scrollAxis === 'y' && children.at(-1).layout.height > layout.height + SLACK;
  return surface.root
    .shownViews()
    .filter((view) => view.role === 'dialog' && view.layout.height < 0.8 * room && view.shownViews().some(hidesContent))
    .map((dialog) => `The dialog "${nameOf(dialog)}" is cut off, although the screen has room for it`);
}

/** A sentence for each text, control or drawing on the screen that has no size, is off the side or is cut off. */
export function layoutFaults(phone) {
  const faults = phone.surface.root
    .shownViews()
    .filter((view) => matters(view) && ![view, ...view.ancestors].some(isTransparent))
    .flatMap((view) => {
      const fault = faultOf(view);
      const place = view.ancestors.find(({ props }) => props.testID)?.props.testID;
      return fault ? [`"${nameOf(view)}"${place ? ` in ${place}` : ''} ${fault}`] : [];
    });
  return [...faults, ...squeezedDialogs(phone)];
}
