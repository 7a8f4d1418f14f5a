/** Every time limit of the link and the live connection, in milliseconds. */
export const TIME_LIMITS = {
  scan: 15_000,
  /** The Device list's look for saved motors, and how often it looks again. */
  presenceScan: 5_000,
  betweenPresenceScans: 25_000,
  /** A motor not heard for this long during a scan is greyed. */
  silentRow: 4_000,
  /** Before a scan that location or the system blocked is tried again, and until that try counts as running. */
  scanRetry: 8_000,
  scanProof: 500,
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
  /** Given to the system, whose own limit is 35 s or none. Ours backs it up. */
  systemConnect: 10_000,
  connect: 12_000,
  connectRetryPause: 600,
  discovery: 15_000,
  pairing: 60_000,

  operation: 5_000,
  reply: 3_000,
  /** Silence on Command after which replies that were out of step are given up. */
  quiet: 3_000,

  /** For a report that is due, before the motor is asked for it again. */
  report: 1_000,
  /** For the report that answers a subscription, and the most allowed while its packets keep coming. */
  answer: 3_000,
  longAnswer: 15_000,
  longestRetryPause: 30_000,
  /** Silence from a motor that is said to be moving. */
  stale: 2_000,
  /** A link that drops this soon after the app returns was lost in the background. */
  afterBackground: 3_000,
} as const;
