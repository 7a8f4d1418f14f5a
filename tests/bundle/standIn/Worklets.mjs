import { Runtime } from './Runtime.mjs';
import { FRAME_MS } from './scheduling.mjs';

const UI_RUNTIME = 2;
const UNPACK = Symbol('unpack');
const CONTENT = Symbol('content');

/** A value packed by one engine, with the way to rebuild it in another. */
const packed = (unpack, holder = {}) => Object.assign(holder, { __serializableRef: true, [UNPACK]: unpack });
const unpack = (value, runtime) => value?.[UNPACK](runtime);
const asItIs = (value) => packed(() => value);

const unpackArray = (items, runtime) => runtime.global.Array.from(items, (item) => unpack(item, runtime));
const unpackObject = (fields, runtime) =>
  runtime.global.Object.fromEntries(Object.entries(fields).map(([key, field]) => [key, unpack(field, runtime)]));

/**
 * The native side of react-native-worklets: a second engine, for the UI thread, and the passing of values between the
 * two. Swipes, and making room for the keyboard, happen there.
 */
export class Worklets {
  constructor(phone) {
    this.phone = phone;
    this.ui = new Runtime(phone.wallMs);
    const { loop } = phone;
    const flags = { getStaticFeatureFlag: () => false, setDynamicFeatureFlag() {} };
    const proxy = { ...flags, ...this.#packers(), ...this.#sharing(), ...this.#scheduling() };

    this.turboModule = {
      installTurboModule() {
        Object.assign(phone.app.global, { __workletsModuleProxy: proxy, _WORKLET: false });
        return true;
      },
      start: () => true,
    };
    Object.assign(this.ui.global, {
      global: this.ui.global,
      __DEV__: false,
      _WORKLET: true,
      __RUNTIME_KIND: UI_RUNTIME,
      __RUNTIME_NAME: 'UI',
      __workletsModuleProxy: proxy,
      __nativeRequestAnimationFrame: (run) => loop.natively(() => run(loop.now()), FRAME_MS),
      performance: { now: loop.now },
      _toString: String,
    });
    for (const [name, pack] of Object.entries(this.#packers())) this.ui.global[`_${name}`] = pack;
  }

  /** Calls a packed worklet on the UI thread. */
  call(worklet, ...args) {
    const result = unpack(worklet, this.ui)(...args);
    this.ui.global.__callMicrotasks?.();
    return result;
  }

  #packers() {
    /** The UI thread keeps its first copy of a retained value, so that changes to it last. */
    const retainable = (isRetained, make) => {
      let kept;
      return packed((runtime) => (isRetained && runtime === this.ui ? (kept ??= make(runtime)) : make(runtime)));
    };
    const array = (items, isRetained) => retainable(isRetained, (runtime) => unpackArray(items, runtime));
    const object = (fields, isRetained) => retainable(isRetained, (runtime) => unpackObject(fields, runtime));
    const code = (fields) => retainable(true, (to) => to.global.__valueUnpacker(unpackObject(fields, to)));
    return {
      createSerializableUndefined: () => asItIs(undefined),
      createSerializableNull: () => asItIs(null),
      createSerializableBoolean: asItIs,
      createSerializableNumber: asItIs,
      createSerializableString: asItIs,
      createSerializableHostObject: asItIs,
      createSerializableSynchronizable: (value) => value,
      createSerializableArray: array,
      createSerializableObject: object,
      createSerializableWorklet: code,
      createSerializableInitializer: code,
      createSerializableLEGACY: (fields) => ('__workletHash' in fields ? code(fields) : object(fields)),
      createSerializableRegExp: (source, flags) => packed((runtime) => new runtime.global.RegExp(source, flags)),
      createSerializableSet: (items) => packed((runtime) => new runtime.global.Set(unpackArray(items, runtime))),
      createSerializableMap: (keys, items) =>
        packed((to) => new to.global.Map(keys.map((key, index) => unpackArray([key, items[index]], to)))),
      createSerializableNonWorkletFunction: (run, name) => {
        const rebuild = (to) => (to === this.ui ? packed(rebuild, to.global.__remoteFunctionUnpacker(name)) : run);
        return packed(rebuild);
      },
    };
  }

  /** Values that both threads read and write. */
  #sharing() {
    const { app } = this.phone;
    const read = (shared) => unpack(shared[CONTENT].value, shared[CONTENT].readers.get(shared));
    return {
      createShareable: (hostId, initial, isEager, decorateHost, decorateGuest) => {
        let host;
        const rebuild = (runtime) => {
          if (runtime !== this.ui) {
            return app.global.__shareableGuestUnpacker(hostId, packed(rebuild), unpack(decorateGuest, app));
          }
          host ??= runtime.global.__shareableHostUnpacker(unpack(initial, runtime), unpack(decorateHost, runtime));
          return host;
        };
        return packed(rebuild);
      },
      createSynchronizable(value) {
        const content = { value, readers: new WeakMap() };
        const handleFor = (runtime) => {
          const handle = packed((to) => to.global.__synchronizableUnpacker(handleFor(to)), { [CONTENT]: content });
          content.readers.set(handle, runtime);
          return handle;
        };
        return handleFor(app);
      },
      synchronizableGetDirty: read,
      synchronizableGetBlocking: read,
      synchronizableSetBlocking: (shared, value) => void (shared[CONTENT].value = value),
      synchronizableLock() {},
      synchronizableUnlock() {},
    };
  }

  #scheduling() {
    const { loop, app } = this.phone;
    const runNow = loop.untimed((worklet) => unpack(this.call(worklet), app));
    const runInApp = (run, args) => void loop.inApp(() => unpack(run, app)(...args));
    return {
      loadUnpackers: loop.untimed((...codeAndSources) => {
        codeAndSources.filter((_, index) => index % 3 === 0).forEach((code) => this.ui.evaluate(`(${code})()`));
      }),
      scheduleOnUI: (jobs) => void loop.natively(() => unpack(jobs, this.ui).forEach((job) => this.call(asItIs(job)))),
      scheduleOnRuntimeWithId: (id, worklet) => void loop.natively(() => this.call(worklet)),
      getUIRuntimeHolder: () => ({}),
      getUISchedulerHolder: () => ({}),
      runOnUISync: runNow,
      runOnRuntimeSyncWithId: (id, worklet) => runNow(worklet),
      scheduleOnRN: (run, args) => runInApp(run, unpack(args, app) ?? []),
      handlePromise: (settle, value) => runInApp(settle, [unpack(value, app)]),
    };
  }
}
