/** The native modules of React Native and of the libraries that are not Expo's. */
import { doingNothing, LISTENERS } from './doingNothing.mjs';
import { createDom } from './fabric.mjs';
import { createIdleCallbacks, FRAME_MS } from './scheduling.mjs';

const SPRING_MS = 300;
const STORAGE_MS = 2;

const constants = (values) => ({ getConstants: () => values });

/** An animation jumps to its end when its time is up. */
function createAnimated({ loop }) {
  const running = new Map();
  return {
    ...LISTENERS,
    ...doingNothing('startOperationBatch', 'finishOperationBatch', 'createAnimatedNode', 'dropAnimatedNode'),
    ...doingNothing('connectAnimatedNodes', 'disconnectAnimatedNodes', 'setAnimatedNodeValue', 'restoreDefaultValues'),
    ...doingNothing('connectAnimatedNodeToView', 'disconnectAnimatedNodeFromView', 'getValue'),
    ...doingNothing('startListeningToAnimatedNodeValue', 'stopListeningToAnimatedNodeValue'),
    ...doingNothing('addAnimatedEventToView', 'removeAnimatedEventFromView', 'connectAnimatedNodeToShadowNodeFamily'),
    startAnimatingNode(id, node, { frames, toValue, iterations }, onEnd) {
      if (iterations === -1) return;
      const end = () => {
        running.delete(id);
        onEnd({ finished: true, value: toValue });
      };
      running.set(id, loop.inApp(end, frames ? frames.length * FRAME_MS : SPRING_MS));
    },
    stopAnimation(id) {
      running.get(id)?.();
      running.delete(id);
    },
  };
}

function createGestureHandler({ gestures }) {
  return {
    ...doingNothing('handleSetJSResponder', 'handleClearJSResponder', 'flushOperations'),
    install: () => true,
    createGestureHandler: (kind, id, config) => void gestures.set(id, { id, kind, config }),
    updateGestureHandler: (id, config) => void Object.assign(gestures.get(id), { config }),
    attachGestureHandler: (id, viewTag, actionType) => void Object.assign(gestures.get(id), { viewTag, actionType }),
    dropGestureHandler: (id) => void gestures.delete(id),
  };
}

function createStorage({ loop, storage }) {
  return {
    multiGet(keys, done) {
      const pairs = keys.map((key) => [key, storage.get(key) ?? null]);
      loop.inApp(() => done(null, pairs), STORAGE_MS);
    },
    multiSet(pairs, done) {
      for (const [key, value] of pairs) storage.set(key, value);
      loop.inApp(() => done(null), STORAGE_MS);
    },
  };
}

function androidModules(phone) {
  const { loop, answer, app } = phone;
  const no = (done) => void loop.inApp(() => done(false));
  const picker = {
    open: () => new app.global.Promise((resolve) => (phone.answerTimePicker = resolve)),
    dismiss: () => answer(() => true),
  };
  return {
    AccessibilityInfo: {
      isReduceMotionEnabled: no,
      isTouchExplorationEnabled: no,
      ...doingNothing('announceForAccessibility'),
    },
    DeviceEventManager: doingNothing('invokeDefaultBackPressHandler'),
    IntentAndroid: { getInitialURL: () => answer(() => null) },
    NativeAnimatedModule: createAnimated(phone),
    PermissionsAndroid: {
      checkPermission: () => answer(() => true),
      requestMultiplePermissions: (names) => answer(() => Object.fromEntries(names.map((name) => [name, 'granted']))),
    },
    RNCDatePicker: picker,
    RNCMaterialDatePicker: picker,
    RNCMaterialTimePicker: picker,
    RNCTimePicker: picker,
    ShareModule: {
      share({ message }) {
        phone.shared.push(message);
        return answer(() => ({ action: 'sharedAction' }));
      },
    },
    SoundManager: doingNothing('playTouchSound'),
  };
}

function iosModules(phone) {
  const { loop, answer } = phone;
  const no = (done) => void loop.inApp(() => done(false));
  return {
    AccessibilityManager: {
      getCurrentReduceMotionState: no,
      getCurrentVoiceOverState: no,
      ...doingNothing('announceForAccessibility', 'announceForAccessibilityWithOptions'),
    },
    // It never answers, as when the person cancels the activity that they chose.
    ActionSheetManager: { showShareActionSheetWithOptions: ({ message }) => void phone.shared.push(message) },
    KeyboardObserver: LISTENERS,
    LinkingManager: { ...LISTENERS, getInitialURL: () => answer(() => null) },
    ModalManager: LISTENERS,
    NativeAnimatedTurboModule: createAnimated(phone),
  };
}

export function createTurboModules(phone) {
  const { os, loop, app, window } = phone;
  const frame = { x: 0, y: 0, width: window.width, height: window.height };
  return {
    ...(os === 'ios' ? iosModules(phone) : androidModules(phone)),
    AppState: {
      ...LISTENERS,
      ...constants({ initialAppState: 'active' }),
      getCurrentAppState: (done) => void loop.inApp(() => done({ app_state: 'active' })),
    },
    Appearance: { ...LISTENERS, getColorScheme: () => 'light' },
    BlePlx: phone.bluetooth.turboModule,
    DeviceInfo: constants({ Dimensions: phone.dimensions, isEdgeToEdge: true }),
    ExceptionsManager: {
      reportException({ message, stack }) {
        const frames = stack.map((at) => `    at ${at.methodName} (${at.file}:${at.lineNumber}:${at.column})`);
        phone.report([message, ...frames].join('\n'));
      },
    },
    I18nManager: constants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    ImageLoader: {},
    KeyboardController: phone.keyboard.turboModule,
    NativeDOMCxx: createDom(phone),
    NativeIdleCallbacksCxx: createIdleCallbacks(loop),
    NativeMicrotasksCxx: { queueMicrotask: app.global.HermesInternal.enqueueJob },
    // A flag that is not given keeps its default.
    NativeReactNativeFeatureFlagsCxx: { enableBridgelessArchitecture: () => true },
    PlatformConstants: constants({
      isTesting: false,
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(os === 'ios'
        ? { systemName: 'iOS', osVersion: '26.0', interfaceIdiom: 'phone' }
        : { Version: 35, Release: '15', uiMode: 'normal' }),
    }),
    RNCAsyncStorage: createStorage(phone),
    RNCSafeAreaContext: constants({ initialWindowMetrics: { insets: window.insets, frame } }),
    RNGestureHandlerModule: createGestureHandler(phone),
    RNSModule: {},
    RNSVGRenderableModule: {},
    RNSVGSvgViewModule: {},
    ReanimatedModule: phone.reanimated.turboModule,
    SourceCode: constants({ scriptURL: os === 'ios' ? 'file:///app/main.jsbundle' : 'assets://index.android.bundle' }),
    StatusBarManager: {
      ...LISTENERS,
      ...constants({ HEIGHT: window.insets.top, DEFAULT_BACKGROUND_COLOR: 0 }),
      ...doingNothing('setStyle', 'setHidden', 'setColor', 'setTranslucent', 'setNetworkActivityIndicatorVisible'),
    },
    StatusBarManagerCompat: doingNothing('setStyle', 'setHidden', 'setColor', 'setTranslucent'),
    WorkletsModule: phone.worklets.turboModule,
  };
}
