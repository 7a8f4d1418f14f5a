import { Bluetooth } from './Bluetooth.mjs';
import { EventLoop } from './EventLoop.mjs';
import { createExpo } from './expoModules.mjs';
import { createUiManager } from './fabric.mjs';
import { Keyboard } from './Keyboard.mjs';
import { Reanimated } from './Reanimated.mjs';
import { Runtime } from './Runtime.mjs';
import { createScheduler, createTimers } from './scheduling.mjs';
import { ROOT_TAG, Surface } from './Surface.mjs';
import { createTurboModules } from './turboModules.mjs';
import { Worklets } from './Worklets.mjs';

const insets = (top, side, bottom) => ({ top, left: side, right: side, bottom });

export const SMALL_PHONE = { width: 360, height: 640, insets: insets(24, 0, 16), keyboardHeight: 260 };
export const PHONE = { width: 390, height: 844, insets: insets(47, 0, 34), keyboardHeight: 336 };
export const PHONE_ON_ITS_SIDE = { width: 844, height: 390, insets: insets(0, 47, 21), keyboardHeight: 200 };
export const TABLET = { width: 1180, height: 820, insets: insets(24, 0, 20), keyboardHeight: 420 };
export const WINDOWS = { 'a small phone': SMALL_PHONE, 'a phone on its side': PHONE_ON_ITS_SIDE, 'a tablet': TABLET };

const LAUNCH_ZONE = 'Europe/London';
const LAUNCH_WALL_MS = Date.parse('2027-01-06T12:00:00Z');
const WARNING_LEVEL = 2;

process.env.TZ = LAUNCH_ZONE;

/** Node cannot say which engine a promise belongs to, so one phone is switched on at a time. */
let switchedOn = null;
process.on('unhandledRejection', function reportRejection(error) {
  if (!switchedOn) throw error;
  switchedOn.report(`Unhandled rejection: ${error?.stack ?? error}`);
});

/**
 * Stands in for all of a phone but the app's JavaScript, so that a production bundle runs in Node. Nothing is painted,
 * and native views are only boxes.
 */
export class Phone {
  /** Every exception, warning and unhandled rejection. */
  problems = [];
  storage = new Map();
  /** The texts handed to the share sheet. */
  shared = [];
  /** Gesture handlers, by their id. */
  gestures = new Map();
  /** The view that has claimed the touch under way. */
  responder = null;
  /** Set while Android's time picker is open. */
  answerTimePicker = null;
  /** The system's zone. Changing it does not change the engine's. */
  timeZone = LAUNCH_ZONE;

  /**
   * @param site options for the simulator's createSite
   * @param isTimed for the benchmark: the app's work takes time, and the props that it sets go unchecked
   */
  constructor(bundle, { window = PHONE, fontScale = 1, site, isTimed = false } = {}) {
    Object.assign(this, { bundle, os: bundle.os, window, fontScale, checksProps: !isTimed });
    this.loop = new EventLoop({ workTakesTime: isTimed, onError: (error) => this.report(error?.stack ?? error) });
    this.app = new Runtime(this.wallMs);
    this.surface = new Surface(this);
    this.worklets = new Worklets(this);
    this.reanimated = new Reanimated(this);
    this.keyboard = new Keyboard(this);
    this.bluetooth = new Bluetooth(this, site);
    Object.assign(this.app.global, {
      ...createTimers(this.loop),
      nativeRuntimeScheduler: createScheduler(this.loop),
      nativeFabricUIManager: createUiManager(this),
      nativeModuleProxy: createTurboModules(this),
      expo: createExpo(this),
      nativeLoggingHook: (text, level) => level >= WARNING_LEVEL && this.report(text),
      RN$Bridgeless: true,
      RN$registerCallableModule() {},
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
      __nativeComponentRegistry__hasComponent: () => true,
    });
  }

  wallMs = () => LAUNCH_WALL_MS + this.loop.now();

  get dimensions() {
    const size = { width: this.window.width, height: this.window.height, scale: 3, fontScale: this.fontScale };
    return { window: size, screen: size };
  }

  launch() {
    switchedOn = this;
    const { global } = this.app;
    this.loop.inApp(() => this.bundle.script.runInContext(global));
    this.loop.inApp(() => global.RN$AppRegistry.runApplication('main', { rootTag: ROOT_TAG, fabric: true }));
  }

  report(problem) {
    this.problems.push(this.bundle.withSources(String(problem)));
  }

  /** A promise for the app, of work that the native side does a moment later. */
  answer = (work) =>
    new this.app.global.Promise((resolve, reject) => {
      this.loop.natively(() => {
        try {
          const result = this.app.copy(work());
          this.loop.inApp(() => resolve(result));
        } catch (error) {
          this.loop.inApp(() => reject(error));
        }
      }, 1);
    });

  /** Sends an event that belongs to no view. */
  broadcast = (name, payload) => {
    const event = this.app.copy(payload);
    this.loop.inApp(() => this.app.global.__rctDeviceEventEmitter.emit(name, event));
  };

  /** Turns the phone, or resizes the app's window. */
  setWindow(window) {
    this.window = window;
    this.broadcast('didUpdateDimensions', this.dimensions);
    this.surface.windowChanged();
  }

  setForeground(isForeground) {
    this.broadcast('appStateDidChange', { app_state: isForeground ? 'active' : 'background' });
  }
}
