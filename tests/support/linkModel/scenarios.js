/** Random sequences of taps and mishaps, on a random link and firmware. */
import * as fc from 'fast-check';

import { DIALECTS } from '../../../src/simulator/dialect';

const oneOf = fc.constantFrom;
const step = (weight, kind, value = fc.constant(null)) => ({ weight, arbitrary: fc.tuple(fc.constant(kind), value) });

export const scenarios = fc.record({
  dialect: oneOf(...Object.keys(DIALECTS)),
  mtu: oneOf(23, 185),
  roundTripMs: oneOf(30, 150, 400),
  startMs: oneOf(0, 0, 1000),
  coastMs: oneOf(0, 0, 1500),
  steps: fc.array(
    fc.oneof(
      step(12, 'move', oneOf('open', 'close', 'autoOn', 'autoOff')),
      step(8, 'stop'),
      step(4, 'save', oneOf('setpointC', 'overcurrentMa')),
      step(2, 'refresh'),
      step(18, 'wait', oneOf(0, 10, 60, 200, 500, 1200, 2950, 3100, 5200)),
      step(4, 'nextOperation', oneOf('slow', 'verySlow', 'fails', 'hangs')),
      step(4, 'nextReply', oneOf('lost', 'late', 'veryLate', 'torn')),
      step(4, 'nextReport', oneOf('lost', 'torn')),
      step(4, 'refuseNext', oneOf('BUSY', 'UNSUPPORTED')),
      step(3, 'dropNextStop'),
      step(3, 'warm', oneOf(null, 'torn', 'lost')),
      step(1, 'restart'),
      step(1, 'faults', oneOf(1, 12, 30)),
      step(2, 'clearFaults'),
      step(1, 'clockJump', oneOf(-3_600_000, 3_600_000)),
      step(1, 'drop'),
      step(3, 'reconnect'),
      step(1, 'leave'),
      step(1, 'background', oneOf(500, 3500, 8000)),
      step(2, 'echoes'),
      step(3, 'converge'),
    ),
    { minLength: 10, maxLength: 50, size: 'max' },
  ),
});
