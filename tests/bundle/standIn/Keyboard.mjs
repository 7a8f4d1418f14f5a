import { doingNothing, LISTENERS } from './doingNothing.mjs';
import { PRIORITY } from './Surface.mjs';

const SLIDE_MS = 250;

/** The on-screen keyboard and the focus, with the native side of react-native-keyboard-controller. */
export class Keyboard {
  focused = null;
  height = 0;
  #changeCount = 0;

  constructor(phone) {
    this.phone = phone;
    this.turboModule = {
      ...LISTENERS,
      ...doingNothing('setInputMode', 'setDefaultMode', 'preload'),
      getConstants: () => ({ keyboardBorderRadius: 0 }),
      dismiss: () => void phone.loop.natively(() => this.blur(this.focused)),
      viewPositionInWindow: (tag) =>
        phone.answer(() => {
          const view = phone.surface.views.get(tag);
          if (!view?.isShown) throw new Error('Could not find view for tag');
          return view.box;
        }),
    };
  }

  focus(input) {
    const { surface, window } = this.phone;
    if (input === this.focused || !input.yoga) return;
    if (this.focused) surface.emit(this.focused, 'Blur', {}, PRIORITY.discrete);
    this.focused = input;
    surface.emit(input, 'Focus', {}, PRIORITY.discrete);
    this.#reportFocusedInput();
    const caret = { x: 0, y: input.layout.height, position: 0 };
    this.#tellController('FocusedInputSelectionChanged', {
      target: input.tag,
      selection: { start: caret, end: caret },
    });
    this.#slideTo(window.keyboardHeight);
  }

  blur(input) {
    if (!input || input !== this.focused) return;
    this.focused = null;
    this.phone.surface.emit(input, 'Blur', {}, PRIORITY.discrete);
    this.#slideTo(0);
  }

  /** Replaces the text of the focused field. */
  type(text) {
    this.phone.surface.emit(this.focused, 'Change', { text, eventCount: ++this.#changeCount }, PRIORITY.discrete);
  }

  synchronize() {
    this.#reportFocusedInput();
    this.phone.broadcast('KeyboardController::layoutDidSynchronize', {});
  }

  #reportFocusedInput() {
    const input = this.focused;
    if (!input) return;
    this.#tellController('FocusedInputLayoutChanged', {
      target: input.tag,
      parentScrollViewTarget: input.ancestors.find(({ scrollAxis }) => scrollAxis === 'y')?.tag ?? -1,
      layout: { ...input.layout, absoluteX: input.box.x, absoluteY: input.box.y },
    });
  }

  #slideTo(height) {
    const { phone } = this;
    const target = this.focused?.tag ?? -1;
    const move = { height, progress: height > 0 ? 1 : 0, duration: SLIDE_MS, target };
    const endCoordinates = { screenX: 0, screenY: phone.window.height - height, width: phone.window.width, height };
    const announce = (tense) => {
      const name = `keyboard${tense}${height > 0 ? 'Show' : 'Hide'}`;
      phone.broadcast(`KeyboardController::${name}`, { ...move, type: 'default', appearance: 'light' });
      // React Native's own Keyboard hears nothing in advance on Android.
      if (tense === 'Did' || phone.os === 'ios') phone.broadcast(name, { endCoordinates, duration: 0 });
    };
    announce('Will');
    this.#tellController('KeyboardMoveStart', move);
    phone.loop.natively(() => this.#tellController('KeyboardMove', move), SLIDE_MS / 2);
    phone.loop.natively(() => {
      this.height = height;
      this.#tellController('KeyboardMoveEnd', move);
      announce('Did');
    }, SLIDE_MS);
  }

  #tellController(name, event) {
    const { surface, reanimated } = this.phone;
    const controller = [...surface.views.values()].find(({ type }) => type === 'KeyboardControllerView');
    if (controller) reanimated.emit(controller, name, event);
  }
}
