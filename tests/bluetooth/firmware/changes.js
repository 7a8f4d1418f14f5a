/** Ways to make a variant of the firmware. Each gives options for `createBench`. */

/** Replaces a method. The replacement is given the original, the firmware, and then the call's own arguments. */
export const wrap = (method, replacement, part = (firmware) => firmware) => ({
  change(firmware) {
    const original = part(firmware)[method].bind(part(firmware));
    part(firmware)[method] = (...args) => replacement(original, firmware, ...args);
  },
});

export const wrapMechanism = (method, replacement) => wrap(method, replacement, ({ mechanism }) => mechanism);

/** Changes what a channel reports. */
export const reporting = (channel, changes) =>
  wrap(channel, (report, firmware) => {
    const value = report();
    return { ...value, ...changes(value, firmware) };
  });

/** Changes the text that a channel sends. */
export const rewriting = (channel, from, to) =>
  wrap('encode', (encode, _firmware, value, on) => (on === channel ? encode(value).replace(from, to) : encode(value)));

/** Answers a command with this error, or with ok, and does nothing else. */
export const ignoring = (cmd, when = () => true, err) =>
  wrap('obey', (obey, firmware, channel, message) =>
    message.cmd === cmd && when(firmware) ? err : obey(channel, message),
  );

/** Changes the fields of a write on their way into storage. */
export const storing = (change) => wrap('store', (store, firmware, fields) => store(change({ ...fields }, firmware)));

export const withProperties = (changes) => ({ change: ({ properties }) => Object.assign(properties, changes) });

export const withFaults = (count) => ({
  change(firmware) {
    for (let code = 100; code < 100 + count; code++) firmware.raise(code);
  },
});

export const lacking = (...keys) => ({ change: ({ settings }) => keys.forEach((key) => delete settings[key]) });

export const later = ({ clock }, ms, action) => void clock.after(ms, action);

export const all = (...variants) => ({
  ...Object.assign({}, ...variants),
  settings: Object.assign({}, ...variants.map(({ settings }) => settings)),
  change: (firmware) => variants.forEach(({ change }) => change?.(firmware)),
});

export const TRAVELS = {
  short: { settings: { travelTimeS: 10, maxOpenPct: 40 } },
  long: { settings: { travelTimeS: 120 }, statusMs: 500 },
};

/** Auto and the schedule are on, and the temperature is inside the band, so that Auto leaves the motor at rest. */
export const IN_SERVICE = { auto: true, settings: { enabled: true } };

/** All that the spec asks, and none of what the protocol page only recommends. */
export const BARE = all(
  { repliesOn: null, reportsOnSubscription: false },
  withProperties({ command: ['write'] }),
  wrap('faults', (faults) => faults().faults),
);
