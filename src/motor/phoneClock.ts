/** How the system tells the time, in a browser or Node. A phone uses phoneClock.native.ts. */
const is24Hour = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

export const uses24HourClock = () => is24Hour;

export const utcOffsetMinAt = (epochMs: number) => 0 - new Date(epochMs).getTimezoneOffset();
