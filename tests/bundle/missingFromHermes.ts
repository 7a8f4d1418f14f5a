/** Only type-checked. It fails the check if a setting or a package's types let these into the app. */

// @ts-expect-error Hermes has no iterator helpers.
new Map<string, number>().values().map(String);
// @ts-expect-error Hermes has no Object.groupBy.
Object.groupBy([], String);
// @ts-expect-error Hermes has no Array.fromAsync.
Array.fromAsync([]);
