/** Native methods whose effect no test can see. They are named one by one, so that a call to any other fails. */
export const doingNothing = (...names) => Object.fromEntries(names.map((name) => [name, () => {}]));

export const LISTENERS = doingNothing('addListener', 'removeListeners');
