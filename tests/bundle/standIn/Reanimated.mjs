import { createRequire } from 'node:module';

import { doingNothing } from './doingNothing.mjs';

const FLAGS = createRequire(import.meta.url)('react-native-reanimated/src/featureFlags/staticFlags.json');

/** The native side of Reanimated: worklets hear views' events and set their props. CSS transitions end at once. */
export class Reanimated {
  #listeners = new Map();
  #lastId = 0;

  constructor(phone) {
    this.phone = phone;
    const { surface, loop, worklets } = phone;
    const proxy = {
      ...doingNothing('markNodeAsRemovable', 'unmarkNodeAsRemovable', 'setViewStyle', 'setShouldAnimateExitingForTag'),
      ...doingNothing(
        'runCSSTransition',
        'unregisterCSSTransition',
        'configureLayoutAnimationBatch',
        'setDynamicFeatureFlag',
      ),
      ...doingNothing(
        'registerCSSKeyframes',
        'unregisterCSSKeyframes',
        'applyCSSAnimations',
        'unregisterCSSAnimations',
      ),
      getStaticFeatureFlag: (name) => FLAGS[name],
      getSettledUpdates: () => [],
      registerEventHandler: (worklet, eventName, tag) => {
        this.#listeners.set(++this.#lastId, { worklet, eventName, tag });
        return this.#lastId;
      },
      unregisterEventHandler: (id) => void this.#listeners.delete(id),
    };
    this.turboModule = {
      installTurboModule() {
        phone.app.global.__reanimatedModuleProxy = proxy;
        return true;
      },
    };
    Object.assign(worklets.ui.global, {
      _getAnimationTimestamp: loop.now,
      _updateProps(operations) {
        for (const { shadowNodeWrapper, updates } of operations)
          surface.setDirectProps(shadowNodeWrapper.view, updates);
      },
      _maybeFlushUIUpdatesQueue: () => surface.layOut(),
      _dispatchCommand: ({ view }, name, args) => surface.command(view, name, args),
      _measure: ({ view }) => ({ ...view.layout, pageX: view.box.x, pageY: view.box.y }),
    });
  }

  emit(view, name, event) {
    const { loop, worklets } = this.phone;
    for (const { worklet, eventName, tag } of this.#listeners.values()) {
      if (tag !== view.tag || eventName !== `on${name}`) continue;
      loop.natively(() => worklets.call(worklet, loop.now(), worklets.ui.copy({ ...event, eventName })));
    }
  }
}
