/** Ways in which a firmware can be different, and still keep the spec: each with the assumptions that it departs from. */
import {
  all,
  BARE,
  IN_SERVICE,
  lacking,
  later,
  reporting,
  rewriting,
  withProperties,
  wrap,
  wrapMechanism,
} from './changes';
import { RANGES } from './Firmware';

const good = (what, variant, differs = []) => ({ what, variant, differs });

const travel = (travelTimeS, settings) => ({ settings: { travelTimeS, ...settings } });
const coarse = (stepPct) => reporting('status', ({ pos }) => ({ pos: Math.round(pos / stepPct) * stepPct }));
const every = (ms, action) => ({
  change(firmware) {
    const again = () => later(firmware, ms, () => [action(firmware), again()]);
    again();
  },
});
const busy = (when) =>
  wrap('obey', (obey, firmware, channel, message) => (when(firmware, message) ? 'BUSY' : obey(channel, message)));

const BARE_DIFFERS = ['report-on-subscription', 'replies'];

export const GOOD_VARIANTS = [
  good('is in service, half open', all(IN_SERVICE, { startPct: 50 })),
  good('is fully open, on a hot day in Auto', { startPct: 100, auto: true, ambientC: 35 }),
  good('is above a lowered limit', all({ startPct: 80 }, travel(30, { maxOpenPct: 60 }))),
  good('is as quick as may be, with a low limit', all({ statusMs: 100 }, travel(5, { maxOpenPct: 40, maxRunS: 5 }))),
  good('is as slow as may be', all({ statusMs: 500 }, travel(300, { maxRunS: 600 }))),
  good('is three times slower than its travel time', { slowness: 3 }),
  good('is three times quicker than its travel time', all({ slowness: 1 / 3 }, travel(30))),
  good('coasts for 2.5 s', { coastMs: 2_500 }),
  good('coasts, with little room', all({ coastMs: 1_000 }, travel(10, { maxOpenPct: 40 }))),
  good(
    'says stopped while it coasts',
    all(
      { coastMs: 2_000 },
      reporting('status', (_status, { mechanism }) => mechanism.coastingUntilMs && { st: 'stopped' }),
    ),
  ),
  good('takes 0.9 s to start and 5 s to reverse', { startMs: 900, reverseMs: 5_000 }),
  good('reverses with no pause', { reverseMs: 0 }),
  good(
    'names the new direction during its pause',
    all(
      { reverseMs: 2_000 },
      reporting(
        'status',
        ({ pos }, { mechanism }) =>
          mechanism.cancelStart && { st: mechanism.nextTargetPct > pos ? 'opening' : 'closing' },
      ),
    ),
  ),
  good(
    'rests for 3 s after every run',
    wrapMechanism('startAfter', (startAfter, { clock, mechanism }, ms) =>
      startAfter(Math.max(ms, (mechanism.advancedMs ?? -Infinity) + 3_000 - clock.now())),
    ),
  ),
  good('gives its position in steps of 10 %', all(coarse(10), { startPct: 42 }, travel(30))),
  good('is coarse and slow', all(coarse(10), travel(200), { statusMs: 500 })),
  good(
    'reports only changes, on a slow mechanism',
    all(
      travel(300),
      wrap('report', (report, firmware, channel) =>
        channel === 'status' &&
        firmware.mechanism.direction &&
        JSON.stringify(firmware.status()) === firmware.lastReports.status
          ? null
          : report(channel),
      ),
    ),
  ),
  good(
    'reports its state only once a second, on a quick mechanism',
    all(
      { ...travel(5), statusMs: 1_000 },
      wrap('reportChange', (change, _firmware, channel) => channel === 'status' || change(channel)),
      every(1_000, (firmware) => firmware.report('status')),
    ),
  ),
  good(
    'sends Environment only every 20 s',
    all(
      { reportsOnSubscription: false },
      wrap('reportChange', (change, _firmware, channel) => channel === 'environment' || change(channel)),
      every(2_000, (firmware) => firmware.report('status')),
      every(20_000, (firmware) => firmware.report('environment')),
    ),
    ['report-on-subscription'],
  ),
  good('pads a message with a NUL', rewriting('status', /$/, '\0')),
  good(
    'sends Faults only when the list changes',
    wrap('acknowledge', (acknowledge, { faultList }, code) => void (faultList.length > 0 && acknowledge(code))),
  ),
  good(
    'signs its current',
    reporting('status', ({ st, mA }) => ({ mA: st === 'closing' ? -mA : mA })),
  ),
  good(
    'never reports a position above a lowered limit',
    all(
      { startPct: 100 },
      travel(60),
      reporting('status', ({ pos }, { limitPct }) => ({ pos: Math.min(pos, limitPct) })),
    ),
  ),
  good('takes 2.5 s to reply', all({ replyMs: 2_500 }, travel(10, { maxOpenPct: 40 }))),
  good('takes 2.5 s to store', { storeMs: 2_500 }),
  good(
    'is busy at every other message',
    busy(({ heard }) => heard.length % 2 === 1),
  ),
  good(
    'is busy for 2 s after each save',
    all(
      wrap(
        'store',
        (store, firmware, fields) => [store(fields), (firmware.storedMs = firmware.clock.now())] && undefined,
      ),
      busy(({ clock, storedMs }, { cmd }) => cmd !== 'stop' && clock.now() < storedMs + 2_000),
    ),
  ),
  good(
    'is busy in its pause, and to settings while it moves',
    all(
      { reverseMs: 1_500 },
      busy(({ mechanism }, { cmd }) =>
        mechanism.cancelStart ? cmd !== 'stop' : mechanism.direction && (!cmd || cmd === 'write'),
      ),
    ),
  ),
  good('refuses with a Bluetooth error too', { refusesWithAttError: true }),
  good(
    'refuses to go where it already is',
    wrap('go', (go, firmware, end) =>
      !firmware.mechanism.isUnderWay && firmware.targetOf(end) === firmware.mechanism.positionPct ? 'ALREADY' : go(end),
    ),
  ),
  good(
    'clamps a value outside its range',
    wrap('save', (save, _firmware, group, fields) =>
      save(
        group,
        Object.fromEntries(
          Object.entries(fields).map(([key, value]) => [
            key,
            RANGES[key] ? Math.min(RANGES[key][1], Math.max(RANGES[key][0], value)) : value,
          ]),
        ),
      ),
    ),
  ),
  good(
    'ignores an unknown field',
    wrap('save', (save, _firmware, group, { noSuchField: _ignored, ...fields }) => save(group, fields)),
  ),
  good('lacks two settings', all(lacking('maxOpenPct', 'hysteresisC'), travel(20))),
  good(
    'shows a travel time that it will not have changed',
    wrap('validate', (validate, _firmware, group, fields) =>
      'travelTimeS' in fields ? 'UNSUPPORTED' : validate(group, fields),
    ),
  ),
  good(
    'has keys of its own, and spaces',
    all(
      reporting('config', (_config, { clock }) => ({ uptimeMs: clock.now() })),
      reporting('status', () => ({ ok: true })),
      rewriting('status', /,"/g, ', "'),
    ),
  ),
  good(
    'counts only whole runs, and a pair as one cycle',
    wrap('count', (count, firmware, direction, ms) => {
      if (firmware.mechanism.positionPct === firmware.mechanism.targetPct)
        later(firmware, 2_000, () => {
          count(direction, ms);
          if (direction === 'opening') firmware.counts.totalCycles--;
        });
    }),
  ),
  good('looks at the temperature and the clock every 50 s', { loopMs: 50_000 }),
  good(
    'keeps to the last thing that the temperature asked for',
    wrap('demand', (demand, firmware, settings) => (firmware.lastDemand = demand(settings) ?? firmware.lastDemand)),
  ),
  good(
    'acts on a hot day as soon as Auto is on',
    all(
      { ambientC: 35 },
      wrap('setAuto', (setAuto, firmware, isOn) => [setAuto(isOn), firmware.followTemperature()] && undefined),
    ),
  ),
  good(
    'keeps an acknowledged fault listed',
    wrap('acknowledge', (_acknowledge, firmware, code) => {
      firmware.faultList = firmware.faultList.map((each) =>
        each.code === code ? { ...each, acknowledged: true } : each,
      );
      firmware.report('faults');
    }),
  ),
  good(
    'raises a fault on a low battery',
    wrap('store', (store, firmware, fields) => {
      store(fields);
      if (firmware.block() === 'LOW_BATT') firmware.raise(20);
    }),
  ),
  good('draws little, on a full battery, in a frost', { runningMa: 300, batteryPct: 100, ambientC: -15 }),
  good('has a clock with no offset', rewriting('config', '+01:00', ''), ['utc-offset']),
  good('replies on Status', all({ repliesOn: 'status' }, withProperties({ command: ['write'] })), [
    'replies-on-command',
  ]),
  good(
    'replies only to commands',
    wrap('reply', (reply, _firmware, err, { cmd }) => cmd && reply(err)),
    ['replies'],
  ),
  good('has only what the spec asks', all(BARE, IN_SERVICE), BARE_DIFFERS),
  good('has only what the spec asks, and is found open', all(BARE, { startPct: 100 }, travel(60)), BARE_DIFFERS),
  good(
    'is quiet, but can be read',
    all(BARE, withProperties({ status: ['read', 'notify'], environment: ['read', 'notify'] })),
    BARE_DIFFERS,
  ),
];
