/** Ways in which a firmware can be wrong: the rule that has to catch each, and any others that it also breaks. */
import {
  all,
  ignoring,
  later,
  reporting,
  rewriting,
  storing,
  withFaults,
  withProperties,
  wrap,
  wrapMechanism,
} from './changes';

const fault = (rules, what, variant) => ({ rules: [rules].flat(), what, variant });

const isOpening = ({ mechanism }) => mechanism.direction === 'opening';
const isClosing = ({ mechanism }) => mechanism.direction === 'closing';
const accepting = (key, isValid) =>
  wrap('isValid', (valid, _firmware, name, value) =>
    name === key ? isValid(value, valid(name, value)) : valid(name, value),
  );
const keepingAuto = (when) => wrap('endAuto', (end, firmware, cmd) => void (when(cmd, firmware) || end()));
const counting = (change) =>
  wrap('count', (count, { counts }, direction, runMs) => change(count, counts, direction, runMs));
const demanding = (change) => wrap('demand', (demand, _firmware, settings) => change(demand, settings));
const scheduling = (change) =>
  wrap('scheduled', (scheduled, firmware, minute, settings) =>
    scheduled(minute, { ...settings, ...change(settings, firmware) }),
  );
const onDisconnect = (action) =>
  wrap('disconnected', (disconnected, firmware) => {
    disconnected();
    action(firmware);
  });

export const READ_FAULTS = [
  fault('advertises-service', 'advertises only its name', { advertisesService: false }),
  fault('firmware-tag', 'has other manufacturer data', { manufacturerData: [0x59, 0, 1] }),
  fault('quiet-when-connected', 'goes on advertising', { advertisesWhileConnected: true }),
  fault('characteristics', 'has no Counters', { change: ({ properties }) => delete properties.counters }),
  fault('properties', 'has a Config that cannot be written', withProperties({ config: ['read'] })),
  fault('readable', 'gives empty Counters', rewriting('counters', /.*/, '')),
  fault('json', 'prints nan', rewriting('environment', '21.3', 'nan')),
  fault(
    'json',
    'cuts a report to one packet',
    wrap('split', (split, _firmware, text, size) => split(text, size).slice(0, 1)),
  ),
  fault(
    'newline',
    'splits without a newline',
    wrap('split', (split, _firmware, text, size) =>
      split(text, size).map((packet) => packet.filter((byte) => byte !== 10)),
    ),
  ),
  fault('report-on-subscription', 'is quiet on subscription', { reportsOnSubscription: false }),
  fault(
    'report-on-subscription',
    'reports only on the first subscription',
    wrap('subscribe', (subscribe, firmware, channel, isOn) =>
      isOn && !firmware.subscribed.has(channel) ? subscribe(channel, true) : null,
    ),
  ),
  fault('status-fields', 'shouts its state', rewriting('status', '"closed"', '"CLOSED"')),
  fault('environment-fields', 'quotes a number', rewriting('environment', '21.3', '"21.3"')),
  fault('charging-words', 'has its own word for charging', rewriting('environment', 'idle', 'no')),
  fault('fault-fields', 'names its list otherwise', rewriting('faults', 'faults', 'alarms')),
  fault('fault-fields', 'names a code otherwise', all(withFaults(1), rewriting('faults', '"code"', '"id"'))),
  fault('counters-fields', 'names a counter otherwise', rewriting('counters', 'totalCycles', 'cycles')),
  fault('config-fields', 'quotes a setting', rewriting('config', '3500', '"3500"')),
  fault('schedule-fields', 'drops a leading zero', rewriting('schedule', '06:30', '6:30')),
  fault('utc-offset', 'gives no offset', rewriting('config', '+01:00', '')),
  fault('settings-in-range', 'holds a setting out of range', { settings: { overcurrentMa: 20_000 } }),
];

export const WRITE_FAULTS = [
  fault(
    'replies',
    'replies twice',
    wrap('reply', (reply, _firmware, err) => [reply(err), reply(err)]),
  ),
  fault('replies-on-command', 'replies on Status', { repliesOn: 'status' }),
  fault('reply-fields', 'replies with a number', rewriting('command', 'true', '1')),
  fault('reply-time', 'takes 4 s to reply', { replyMs: 4_000 }),
  fault(
    'replies-agree',
    'refuses the schedule that it stores',
    wrap('save', (save, _firmware, group, fields) => save(group, fields) ?? (group === 'schedule' ? 'ERROR' : null)),
  ),
  fault(
    'config-write',
    'refuses the longest travel time',
    accepting('travelTimeS', (value, valid) => valid && value < 300),
  ),
  fault(
    'config-write',
    'refuses the smallest opening',
    accepting('maxOpenPct', (value, valid) => valid && value > 10),
  ),
  fault(
    'config-write',
    'refuses a name of 20 characters',
    accepting('name', (value, valid) => valid && value.length < 20),
  ),
  fault(
    'config-write',
    'keeps the longest run in a byte',
    all(
      { settings: { maxRunS: 60 } },
      storing((fields) => ({ ...fields, ...(fields.maxRunS && { maxRunS: fields.maxRunS % 256 }) })),
    ),
  ),
  fault(
    'config-write',
    'says ok to the battery threshold and drops it',
    storing(({ lowBatteryPct: _dropped, ...fields }) => fields),
  ),
  fault(
    'config-write',
    'resets a setting that a write leaves out',
    storing((fields) => ('name' in fields ? { lowBatteryPct: 10, ...fields } : fields)),
  ),
  fault(['config-write', 'json'], 'does not escape a quote in its name', rewriting('config', /\\"/g, '"')),
  fault(
    'thermostat-write',
    'keeps whole degrees',
    storing((fields) => ({ ...fields, ...('setpointC' in fields && { setpointC: Math.trunc(fields.setpointC) }) })),
  ),
  fault(
    'thermostat-write',
    'refuses a setpoint under zero',
    accepting('setpointC', (value, valid) => valid && value >= 0),
  ),
  fault(
    'thermostat-write',
    'drops the hysteresis',
    storing(({ hysteresisC: _dropped, ...fields }) => fields),
  ),
  fault(
    'report-on-change',
    'keeps a new setpoint to itself',
    wrap('reportChange', (report, _firmware, channel) => channel === 'environment' || report(channel)),
  ),
  fault(
    'schedule-write',
    'refuses an overnight schedule',
    wrap('validate', (validate, _firmware, group, fields) =>
      fields.openTime > fields.closeTime ? 'RANGE' : validate(group, fields),
    ),
  ),
  fault(
    'range-refused',
    'stores any travel time',
    accepting('travelTimeS', () => true),
  ),
  fault(
    'range-refused',
    'stores any setpoint',
    accepting('setpointC', () => true),
  ),
  fault(
    'range-refused',
    'stores a longest run under the travel time',
    wrap('validate', (validate, firmware, group, fields) =>
      validate(group, fields) === 'RANGE' &&
      group === 'config' &&
      Object.entries(fields).every(([key, value]) => firmware.isValid(key, value))
        ? null
        : validate(group, fields),
    ),
  ),
  fault(
    'whole-write',
    'stores the good half of a refused write',
    wrap('save', (save, _firmware, group, fields) =>
      Object.entries(fields).length === 2 && 'overcurrentMa' in fields
        ? Object.entries(fields)
            .map(([key, value]) => save(group, { [key]: value }))
            .find(Boolean)
        : save(group, fields),
    ),
  ),
  fault(
    ['split-write', 'replies'],
    'takes each packet for a message',
    wrap('write', (write, _firmware, channel, packet) => write(channel, Buffer.from(`${packet}\n`))),
  ),
  fault(
    'fragment-dropped',
    'replies to a fragment',
    wrap('decode', (decode, _firmware, line) => decode(line) ?? { broken: line }),
  ),
  fault(
    'unknown-field',
    'refuses an unknown field with RANGE',
    wrap('validate', (validate, _firmware, group, fields) => validate(group, fields) && 'RANGE'),
  ),
  fault('unknown-command', 'says ok to any command', ignoring('noSuchCommand')),
  fault('set-clock', 'ignores setClock', ignoring('setClock')),
  fault(
    'set-clock',
    'ignores the offset',
    wrap('setClock', (set, _firmware, text) => set(text.replace(/[+-]\d\d:\d\d$/, '+01:00'))),
  ),
  fault(
    'settings-hold',
    'forgets a setting when the phone leaves',
    onDisconnect(({ settings }) => (settings.overcurrentMa = 3_500)),
  ),
  fault(
    'settings-hold',
    'forgets the setpoint when the phone leaves',
    onDisconnect(({ settings }) => (settings.setpointC = 21)),
  ),
  fault(
    'settings-hold',
    'forgets the schedule when the phone leaves',
    onDisconnect(({ settings }) => (settings.openTime = '06:30')),
  ),
  fault(
    'stays-at-rest',
    'follows the temperature with Auto off',
    wrap(
      'followTemperature',
      (_follow, firmware) => firmware.demand(firmware.settings) && firmware.go(firmware.demand(firmware.settings)),
    ),
  ),
  fault(
    'stays-at-rest',
    'closes at once to a lowered limit',
    all(
      { startPct: 30 },
      wrap('store', (store, firmware, fields) => {
        store(fields);
        if (firmware.mechanism.positionPct > firmware.limitPct) firmware.go('open');
      }),
    ),
  ),
];

export const MOVE_FAULTS = [
  fault('stops', 'ignores Stop', ignoring('stop')),
  fault('stops', 'ignores Stop while closing', ignoring('stop', isClosing)),
  fault(
    'stops',
    'ignores Stop in the pause before reversing',
    wrap('stop', (_stop, { mechanism }) => mechanism.cutPower()),
  ),
  fault('stops', 'is too busy to stop', ignoring('stop', isOpening, 'BUSY')),
  fault(
    'stops',
    'stops 5 s late',
    wrap('stop', (stop, firmware) => firmware.mechanism.direction && later(firmware, 5_000, stop)),
  ),
  fault(
    'stops',
    'goes on 50 s after a Stop',
    wrap('stop', (stop, firmware) => {
      if (isOpening(firmware)) later(firmware, 50_000, () => firmware.mechanism.direction || firmware.go('open'));
      stop();
    }),
  ),
  fault(
    'stops',
    'says stopped and runs on',
    all(
      wrap('stop', (_stop, firmware) => void (firmware.saysStopped = true)),
      wrap('go', (go, firmware, end) => ((firmware.saysStopped = false), go(end))),
      reporting('status', (_status, { saysStopped }) => saysStopped && { st: 'stopped' }),
    ),
  ),
  fault(
    'stops',
    'closes on Stop',
    wrap('stop', (_stop, firmware) => firmware.go('close')),
  ),
  fault(
    ['stops', 'manual-ends-auto'],
    'stays in Auto after Stop, and drives on',
    keepingAuto((cmd) => cmd === 'stop'),
  ),
  fault(
    'stops',
    'goes back to Auto half a minute after a Stop in a run of its own',
    wrap('endAuto', (end, firmware, cmd) => {
      const isAutoRun = firmware.auto && firmware.demand(firmware.settings) && firmware.mechanism.direction;
      if (cmd === 'stop' && isAutoRun) later(firmware, 30_000, () => (firmware.auto = true));
      end();
    }),
  ),
  fault(
    'stops',
    'ignores Stop on its way down to a lowered limit',
    all(
      { slowness: 3 },
      ignoring('stop', ({ mechanism, limitPct }) => mechanism.direction && mechanism.positionPct > limitPct),
    ),
  ),
  fault('stops', 'says open wherever it stops', rewriting('status', '"stopped"', '"open"')),
  fault(
    'stops',
    'goes on once its fault is acknowledged',
    wrap('acknowledge', (acknowledge, firmware, code) => {
      acknowledge(code);
      if (code === 12) firmware.go('open');
    }),
  ),
  fault('moves', 'ignores Open', ignoring('open')),
  fault(
    'moves',
    'ignores Close when stopped',
    ignoring('close', (firmware) => firmware.status().st === 'stopped'),
  ),
  fault('moves', 'takes 2 s to start', { startMs: 2_000 }),
  fault(
    'moves',
    'stops on a second Open',
    wrap('manual', (manual, firmware, cmd) => manual(cmd === 'open' && isOpening(firmware) ? 'stop' : cmd)),
  ),
  fault(
    'moves',
    'reports its position only at rest',
    reporting('status', ({ st, pos }, firmware) => ({
      pos: (firmware.restPct = st.endsWith('ing') ? firmware.restPct : pos),
    })),
  ),
  fault(['reverses', 'manual-ends-auto'], 'ignores Open while closing', ignoring('open', isClosing)),
  fault(
    'reverses',
    'only stops on Close while opening',
    wrap('manual', (manual, firmware, cmd) => manual(cmd === 'close' && isOpening(firmware) ? 'stop' : cmd)),
  ),
  fault(
    'reaches-ends',
    'stops short of its limit',
    wrap('targetOf', (target, _firmware, end) => target(end) * 0.75),
  ),
  fault('reaches-ends', 'never says closed', rewriting('status', '"closed"', '"stopped"')),
  fault('open-at-limit', 'says stopped at its limit', rewriting('status', '"open"', '"stopped"')),
  fault(
    'position-limit',
    'ignores its limit',
    wrap('targetOf', (_target, _firmware, end) => (end === 'open' ? 100 : 0)),
  ),
  fault(
    'position-limit',
    'overshoots its limit',
    wrap('targetOf', (target, _firmware, end) => target(end) && target(end) + 2),
  ),
  fault(
    'position-limit',
    'stays above a lowered limit',
    ignoring('open', ({ mechanism, limitPct }) => mechanism.positionPct > limitPct),
  ),
  fault(
    'position-limit',
    'ignores its limit in a scheduled run',
    wrap('targetOf', (target, { isScheduledRun }, end) => (isScheduledRun && end === 'open' ? 100 : target(end))),
  ),
  fault('status-rate', 'reports every 3 s', { statusMs: 3_000, slowness: 2 }),
  fault(
    'motor-current',
    'shows no current',
    reporting('status', () => ({ mA: 0 })),
  ),
  fault(
    'motor-current',
    'stays powered at rest',
    reporting('status', () => ({ mA: 1_800 })),
  ),
  fault(
    'counters',
    'counts nothing',
    counting(() => {}),
  ),
  fault(
    'counters',
    'swaps its counters',
    counting((count, _counts, direction, ms) => count(direction === 'opening' ? 'closing' : 'opening', ms)),
  ),
  fault(
    'counters',
    'times a run in milliseconds',
    counting((count, _counts, direction, ms) => count(direction, ms * 1000)),
  ),
  fault(
    'counters',
    'forgets its counters when the phone leaves',
    onDisconnect(({ counts }) => (counts.totalCycles = 80)),
  ),
  fault(
    'counters',
    'counts no run in Auto',
    wrap('count', (count, { auto }, direction, ms) => auto || count(direction, ms)),
  ),
  fault('auto-switches', 'ignores autoOn', ignoring('autoOn')),
  fault(
    'auto-switches',
    'takes autoOn for a toggle',
    wrap('setAuto', (set, { auto }, isOn) => set(isOn && !auto)),
  ),
  fault('auto-switches', 'ignores autoOff while it moves', ignoring('autoOff', isOpening)),
  fault(
    'auto-switches',
    'leaves Auto when the phone leaves',
    onDisconnect((firmware) => (firmware.auto = false)),
  ),
  fault(
    'manual-ends-auto',
    'stays in Auto after Close',
    keepingAuto((cmd) => cmd === 'close'),
  ),
  fault(
    'manual-ends-auto',
    'stays in Auto after a Stop at rest',
    keepingAuto((cmd, { mechanism }) => cmd === 'stop' && !mechanism.direction),
  ),
  fault(
    'manual-ends-auto',
    'stays in Auto after a Stop in the pause before reversing',
    keepingAuto((cmd, { mechanism }) => cmd === 'stop' && mechanism.cancelStart),
  ),
  fault(
    'auto-switches',
    'leaves Auto at the end of a run',
    wrapMechanism('halt', (halt, firmware) => {
      if (isOpening(firmware) && firmware.mechanism.positionPct === firmware.limitPct) firmware.auto = false;
      halt();
    }),
  ),
  fault(
    'temperature-rule',
    'does nothing in Auto',
    demanding(() => null),
  ),
  fault(
    'temperature-rule',
    'ignores the hysteresis',
    demanding((demand, settings) => demand({ ...settings, hysteresisC: 0 })),
  ),
  fault(
    'temperature-rule',
    'does not halve the hysteresis',
    demanding((demand, settings) => demand({ ...settings, hysteresisC: settings.hysteresisC * 2 })),
  ),
  fault(
    'schedule-moves',
    'never runs its schedule',
    scheduling(() => ({ enabled: false })),
  ),
  fault(
    'schedule-moves',
    'ignores the closing time',
    scheduling(() => ({ closeTime: null })),
  ),
  fault(
    'schedule-moves',
    'runs a schedule that is off',
    scheduling(() => ({ enabled: true })),
  ),
  fault(
    'schedule-without-auto',
    'runs its schedule only in Auto',
    scheduling(({ enabled }, { auto }) => ({ enabled: enabled && auto })),
  ),
  fault(
    'low-battery-blocks',
    'moves on a low battery',
    wrap('block', (block) => (block() === 'LOW_BATT' ? null : block())),
  ),
  fault(
    'overcurrent-trips',
    'ignores its overcurrent threshold',
    wrap('watchCurrent', () => {}),
  ),
  fault(
    'overcurrent-trips',
    'trips and lists no fault',
    wrap('raise', (_raise, { mechanism }) => mechanism.halt()),
  ),
  fault(
    'overcurrent-trips',
    'gives its faults only when they are read',
    wrap(
      'report',
      (report, { faultList }, channel) => (channel === 'faults' && faultList.length > 0) || report(channel),
    ),
  ),
  fault(
    'overcurrent-code',
    'has another code for overcurrent',
    wrap('raise', (raise) => raise(7)),
  ),
  fault(
    'fault-blocks',
    'moves with a fault',
    wrap('block', (block) => (block() === 'FAULT' ? null : block())),
  ),
  fault(
    'block-holds-auto',
    'lets Auto move on a low battery',
    wrap('block', (block, { auto }) => (auto && block() === 'LOW_BATT' ? null : block())),
  ),
  fault(
    'block-holds-auto',
    'lets Auto move with a fault',
    wrap('block', (block, { auto }) => (auto && block() === 'FAULT' ? null : block())),
  ),
  fault(
    'stop-never-blocked',
    'refuses Stop on a low battery',
    wrap('stop', (stop, firmware) => firmware.block() ?? stop()),
  ),
  fault(
    'settings-hold',
    'switches its schedule off when the phone leaves',
    onDisconnect(({ settings }) => (settings.enabled = false)),
  ),
  fault(
    'fault-acknowledged',
    'clears every fault on any acknowledgement',
    wrap('acknowledge', (acknowledge) => acknowledge(12)),
  ),
  fault(
    'fault-acknowledged',
    'clears its faults on Stop',
    wrap('stop', (stop, firmware) => void [stop(), firmware.acknowledge(12)]),
  ),
  fault(
    'fault-acknowledged',
    'never clears a fault',
    wrap('acknowledge', (acknowledge) => acknowledge(0)),
  ),
  fault(
    'stops',
    'jolts on after it has stopped',
    wrapMechanism('stop', (stop, firmware) => {
      if (isOpening(firmware))
        later(firmware, 5_000, () => firmware.mechanism.direction || (firmware.mechanism.positionPct += 4));
      stop();
    }),
  ),
];
