import { randomUUID } from 'node:crypto';

import { doingNothing } from './doingNothing.mjs';

/** No Expo module has an event to send here. */
class EventEmitter {
  addListener() {
    return { remove() {} };
  }
  removeListener() {}
  removeAllListeners() {}
}

/** The `expo` global, through which Expo's packages reach their native side. */
export function createExpo(phone) {
  const { answer } = phone;
  const done = () => answer(() => undefined);
  const loadedFonts = [];
  const modules = {
    ExpoAsset: { downloadAsync: (url) => answer(() => `file:///cache/${url}`) },
    ExpoFontLoader: {
      getLoadedFonts: () => loadedFonts,
      loadAsync: (family) => answer(() => void loadedFonts.push(family)),
    },
    ExpoFontUtils: {},
    ExpoKeepAwake: { activate: done, deactivate: done },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: {
      getCalendars: () => [{ calendar: 'gregory', uses24hourClock: true, firstWeekday: 2, timeZone: phone.timeZone }],
      getLocales: () => [{ languageTag: 'en-GB' }],
    },
    ExpoSplashScreen: {
      ...doingNothing('hide', 'setOptions'),
      preventAutoHideAsync: done,
      internalPreventAutoHideAsync: done,
    },
    ExponentConstants: { manifest: '{}', executionEnvironment: 'bare' },
  };
  for (const module of Object.values(modules)) Object.setPrototypeOf(module, EventEmitter.prototype);
  return {
    EventEmitter,
    NativeModule: class extends EventEmitter {},
    SharedObject: class extends EventEmitter {},
    SharedRef: class extends EventEmitter {},
    uuidv4: randomUUID,
    modules,
  };
}
