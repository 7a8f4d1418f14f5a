/** Holds the screen beside the simulated motor, and notes what is shown wrongly, or not shown, for too long. */
import { onScreen } from './onScreen';

/** Beyond the time on the air, for the app to act. */
const SLACK_MS = 500;
/** For a value that has to be read: this long at rest, and so many round trips, which a long value takes at MTU 23. */
const READING = { ms: 6_000, roundTrips: 40 };

const joined = (source, ...keys) => keys.map((key) => source[key]).join();
const SCHEDULE_KEYS = ['enabled', 'openTime', 'closeTime'];
const CONFIG_KEYS = ['name', 'travelTimeS', 'maxOpenPct', 'overcurrentMa', 'maxRunS', 'lowBatteryPct'];

/** Each fact: its channel, how the screen has it, and how the motor has it. */
const FACTS = {
  chip: ['status', ({ state }) => state, ({ state }) => state],
  auto: ['status', ({ autoMode }) => autoMode, ({ autoMode }) => autoMode],
  position: ['status', ({ positionPct }) => positionPct, ({ drive }) => drive.reportedPct],
  temperature: ['environment', ({ ambientTempC }) => ambientTempC, ({ world }) => world.ambientC],
  setpoint: ['environment', ({ setpointC }) => setpointC, ({ settings }) => settings.setpointC],
  faults: ['faults', (faults) => faults.map(({ code }) => code).join(), ({ faults }) => [...faults.keys()].join()],
  counters: ['counters', ({ totalCycles }) => totalCycles, ({ counters }) => counters.totalCycles],
  config: ['config', (config) => joined(config, ...CONFIG_KEYS), ({ settings }) => joined(settings, ...CONFIG_KEYS)],
  schedule: ['schedule', (it) => joined(it, ...SCHEDULE_KEYS), ({ settings }) => joined(settings, ...SCHEDULE_KEYS)],
};

const isNotified = (channel) => ['status', 'environment', 'faults'].includes(channel);

/** How far behind the motor each channel may be, through no fault of the app's. */
function allowedLagsMs({ motor, radio: { air } }) {
  const roundTripMs = air.roundTripMs * (1 + air.jitter);
  const onAirMs = roundTripMs / 2 + air.notifyMs + 10 * air.packetGapMs + SLACK_MS;
  const readMs = READING.ms + READING.roundTrips * roundTripMs;
  return {
    status: onAirMs + 1000 / motor.controller.statusHz,
    environment: onAirMs + (motor.quirks.environmentEveryMs ?? 0),
    faults: onAirMs,
    counters: readMs,
    config: readMs,
    schedule: readMs,
    loading: readMs,
  };
}

/** Whether the app has any way to learn a channel's values from a motor on which nothing changes. */
function canBeLearnt(channel, { dialect }) {
  const isOnlyNotified = channel === 'status' || channel === 'environment';
  return !isOnlyNotified || dialect.reportsOnSubscription || dialect.readableReports;
}

/** @param complain given each wrong thing, again and again while it lasts */
export function watchTruth(rig, complain) {
  const { clock, motor } = rig;
  const lagsMs = allowedLagsMs(rig);
  const facts = Object.entries(FACTS).map(([name, [channel, shown, truth]]) => ({
    ...{ name, channel, shown, truth },
    /** When each value was last true. */
    trueAtMs: new Map(),
    value: undefined,
  }));
  let lookingSinceMs = 0;
  let movedAtMs = 0;
  let restedAtMs = 0;

  clock.watch(() => {
    const nowMs = clock.now();
    for (const fact of facts) {
      fact.trueAtMs.set(fact.value, nowMs);
      fact.value = fact.truth(motor.controller);
      fact.trueAtMs.set(fact.value, nowMs);
    }
    // Until its time to start has passed, a motor that stays where it is cannot be told from a slow one.
    if (motor.controller.isUnderWay || rig.state.isRunAwaited) movedAtMs = nowMs;
    if (!motor.controller.drive.direction) restedAtMs = nowMs;
    const { current, isReady } = onScreen(rig);
    if (rig.isAway || !isReady) lookingSinceMs = nowMs;
    // A long read would hold up a Stop, so values that are read may wait for rest.
    const restingSinceMs = Math.max(lookingSinceMs, movedAtMs);

    // A run that fits between two ticks of Status leaves no sign that the counters have changed.
    const wasRunTooShort = motor.controller.counters.lastOpDurationS * motor.controller.statusHz <= 1;

    for (const { name, channel, shown, trueAtMs } of facts) {
      if (channel === 'counters' && wasRunTooShort) continue;
      if (current.includes(channel)) {
        const rightAtMs = trueAtMs.get(shown(rig.state[channel])) ?? -Infinity;
        const sinceMs = Math.max(rightAtMs, isNotified(channel) ? lookingSinceMs : restingSinceMs);
        if (nowMs - sinceMs > lagsMs[channel]) complain(`wrong: ${name}`);
      } else if (canBeLearnt(channel, motor) && nowMs - restingSinceMs > lagsMs.loading) {
        complain(`never loaded: ${channel}`);
      }
    }
    const isRunUnseen = !current.includes('status') && nowMs - Math.max(lookingSinceMs, restedAtMs) > 2 * lagsMs.status;
    if (isRunUnseen) complain('wrong: a run is not shown');
  });
}
