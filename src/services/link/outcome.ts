/** How a request ended, as far as the link can tell. */
export type Outcome =
  /** Accepted, which is not finished. */
  | { result: 'ok' }
  | { result: 'rejected'; err: string | null }
  /** Delivered while replies were out of step: only reports or reading back can tell what came of it. */
  | { result: 'unproven' }
  /** If it was sent, the motor may have acted. A Stop that was not sent yet still will be. */
  | { result: 'timeout'; sent: boolean }
  /** A Stop withdrew it before it was sent. */
  | { result: 'cancelled' }
  /** The write failed, perhaps after reaching the motor. */
  | { result: 'failed' }
  | { result: 'disconnected' };
