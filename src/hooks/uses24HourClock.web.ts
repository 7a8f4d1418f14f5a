// expo-localization gives no answer in current browsers.
const is24Hour = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

export const uses24HourClock = () => is24Hour;
