/** How the system shows the time, in a browser or Node. A phone uses phoneClock.native.ts. */
const is24Hour = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

export const uses24HourClock = () => is24Hour;
