/** Every time limit of the app, in milliseconds. */
export const TIME_LIMITS = {
  scan: 15_000,
  /** One of the Device list's scans, which run back to back. Each one's end is stored, before a motor can go grey. */
  presenceScan: 20_000,
  /** While signals are compared, a motor that advertises often is greyed after this long. */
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
  /** The least that a sort listens for. */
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
  /** The longest round trip that is believed. */
  longestRoundTrip: 2_000,
  /** Beyond its round trips, for a subscription to take effect. */
  subscription: 100,

  reply: 3_000,
  /** A reply that has not come by then is taken as lost. */
  latestReply: 6_000,
  /** For a reply that was not promised, or a second one to the same message. */
  strayReply: 600,
  /** For commands that were tapped just before leaving the motor. */
  lastCommands: 4_000,

  /** From a request's delivery until the motor is asked what came of it. */
  effect: 5_000,
  /** Until a command is said to have failed. A motor may first coast, then stand, and then report on a slow tick. */
  longestStart: 8_000,
  /** In place of `effect` for Environment, which some motors send only once a minute. */
  environmentReport: 65_000,
  /** For a saved value that the motor does not notify: between reads, and from the last of them to one more. */
  betweenReadBacks: 1_000,
  lateEffect: 15_000,
  /** How long a motor may go on moving after it has taken a Stop. */
  coasting: 2_500,
  /** A rest this long ends the wait for a Stop. One part of the way needs longer, as it may be the pause before reversing. */
  lastingRest: 1_500,
  lastingRestPartWay: 4_000,
  /** Between two tries of a condition that depends on the time. */
  betweenTests: 250,

  /** Beyond a round trip: for the rest of a message, and for a report that was asked for. */
  report: 1_000,
  /** For a value in doubt to be confirmed before it goes grey. */
  doubtedValue: 2_000,
  /** Before a value that is missing is asked for again. The pause grows with each failure. */
  firstRetry: 600,
  longestRetry: 300_000,
  /** Until that pause is short again, once the value has come. */
  troubleFree: 45_000,
  /** The least silence from a moving motor that is a fault. A motor with a slow rhythm gets twice that rhythm. */
  movingSilence: 2_500,
  /** A longer gap between two reports is an outage, and is not taken for that rhythm. */
  slowestTick: 3_000,
  /** Silence on every channel before the motor is asked, so that its values are true or grey within a minute. */
  restingSilence: 54_000,

  /** For a link that was let go in the background to be made again before the overlay shows. */
  quietReconnect: 5_000,

  /** A second tap this soon, on whatever the first put under the finger, is ignored. */
  doubleTap: 500,
  toast: 5_000,
  stopToast: 12_000,
} as const;
