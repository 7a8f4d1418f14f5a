/** Every time limit of the app, in milliseconds. */
export const TIME_LIMITS = {
  scan: 15_000,
  /** The Device list's look for saved motors, and how often it looks again. */
  presenceScan: 20_000,
  betweenPresenceScans: 25_000,
  /** A motor not heard for this long during a scan is greyed. */
  silentRow: 4_000,
  /** A motor may advertise as rarely as every 10.24 s, and one advertisement may be missed. */
  rareAdvertiser: 22_000,
  /** How long a motor stays in range while nothing scans. It outlasts a wait for Android's limit. */
  rememberedSighting: 45_000,
  /** Before a scan that location or the system blocked is tried again, and until that try counts as running. */
  scanRetry: 8_000,
  scanProof: 500,
  /** Android's 30 s for five scans. The extra second covers the gap between its stopwatch and ours. */
  scanRateWindow: 31_000,
  /** Listening before the Device list sorts by signal. */
  freshSignal: 2_000,
  /** Before Scan says that Bluetooth is still starting. */
  slowRadioStart: 2_000,
  /** For one read or write of the saved list. */
  storage: 5_000,
  /** While the motor's clock is on show. */
  betweenClockReads: 10_000,

  /** For Bluetooth to settle, which on iOS includes answering its permission prompt. */
  radioStart: 30_000,
  /** For the previous connection to let go. */
  release: 2_000,
  /** For one try at connecting, which must span two of the rarest advertisements. Ours backs up the system's. */
  systemConnect: 25_000,
  connect: 27_000,
  /** Before the connection panel says that it is still looking. */
  slowConnect: 4_000,
  connectRetryPause: 600,

  /** For an operation of one round trip. A longer one gets at least `furtherRoundTrip` more for each further one. */
  operation: 5_000,
  furtherRoundTrip: 500,
  /** For an operation that the system's pairing prompt may be holding up. Android itself gives up after 30 s. */
  pairing: 60_000,
  /** How far past its usual time such an operation is before a failure is put down to pairing, and before the screen says so. */
  pairingSuspected: 700,
  pairingShown: 2_000,
  /** What a round trip is taken to last until one has been timed, and the longest that is believed. */
  assumedRoundTrip: 50,
  longestRoundTrip: 2_000,
  /** Beyond its round trips, for a subscription to take effect. */
  subscription: 100,

  reply: 3_000,
  /** For a reply on a report's characteristic, before that may be turned off to ask for the report. */
  promptReply: 1_000,
  /** Silence after which replies that were out of step are given up. */
  quiet: 3_000,
  /** Beyond two round trips, for the true reply to follow a refusal that may be the last one sent twice. */
  repeatedReply: 300,

  /** For the report of a request's effect, or the one after a damaged report, before the motor is asked for it. */
  effect: 600,
  /** For the rest of a message, and beyond its round trips for one asked for. */
  report: 1_000,
  /** For a value in doubt to be confirmed before it goes grey. */
  doubtedValue: 2_000,
  /** Between askings of a motor that does not answer: the most in the first minute or so, and after that. */
  retryPause: 4_000,
  longRetryPause: 30_000,
  /** Silence from a motor that is said to be moving, before it is asked and before its values go grey. */
  silence: 1_400,
  stale: 2_000,
  /** Silence from a motor that cannot be asked, after which it is no longer said to be moving. */
  presumedStill: 20_000,
  /** A rest this long ends the wait for a Stop. One part of the way needs longer, as it may be the pause before reversing. */
  lastingRest: 1_500,
  lastingRestPartWay: 4_000,
  /** The longest that a motor is taken to stand before a run that it has been asked for. */
  longestStart: 8_000,

  /** A link that drops this soon after the app returns was lost in the background. */
  afterBackground: 3_000,
  /** For a link that was let go in the background to be made again before the overlay shows. */
  quietReconnect: 5_000,

  /** A second tap this soon, on whatever the first put under the finger, is ignored. */
  doubleTap: 500,
  toast: 5_000,
  stopToast: 12_000,
} as const;
