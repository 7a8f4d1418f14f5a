/** The visit as plain text, for the system's share sheet. */
import type { RecordedRun } from '../motor/analysis/findings';
import { describeFault, type ReadingChannel } from '../motor/profile';
import type { Fault } from '../motor/protocol/messages';
import { settingsIn, type Settings } from '../motor/protocol/settings';
import { formatZoned, phoneTime } from '../motor/protocol/zonedTime';
import { clockTrouble, countedOn } from '../motor/rules/clockDrift';
import { CONTROL_LABELS, formatSetting } from '../motor/wording/controls';
import { COUNTERS } from '../motor/wording/counterWords';
import { celsius, DASH, percent, printable, withUnit } from '../motor/wording/format';
import { findingStanding, runFigures, runOutcome, RUNS_MAY_BE_MISSING, runTitle } from '../motor/wording/runWords';
import type { LinkFacts, LoggedMessage } from './link/LinkLog';
import type { HistoryState } from './live/History';
import { ambientOf, faultsToRecheck, isCurrent, isStillPresent, type LiveState } from './live/state';

export interface ReportSource {
  motor: { name: string; id: string; firmware: string | null };
  live: LiveState;
  history: HistoryState;
  /** Null leaves the Link log out. */
  link: LinkFacts | null;
  nowMs: number;
  wallMs: number;
}

const DATE_AND_TIME = 'YYYY-MM-DD HH:mm:ss [UTC]Z';
const onPhone = (wallMs: number, pattern: string) => formatZoned(phoneTime(wallMs), pattern);
const setting = (key: keyof Settings, value: Parameters<typeof formatSetting>[1]) =>
  value === undefined ? [] : [`${CONTROL_LABELS[key]}: ${formatSetting(key, value)}`];

/** A heading and its lines, marked if they are no longer the motor's present values. */
const readings = (live: LiveState, title: string, channel: ReadingChannel, lines: string[] | null) =>
  lines ? [isCurrent(live, channel) ? title : `${title} (last known)`, ...lines] : [title, 'Not read.'];

function verdictLines({ verdict }: HistoryState): string[] {
  return [
    `VERDICT: ${verdict.headline}`,
    verdict.detail,
    ...(verdict.next ? [`Next: ${verdict.next.text}`] : []),
    ...verdict.findings.flatMap((finding) => [
      `- ${finding.headline}`,
      `  ${findingStanding(finding)}`,
      ...(finding.status === 'withdrawn' ? [] : [`  ${finding.text}. ${finding.advice}`]),
    ]),
  ];
}

function suggestionLines({ suggestions }: HistoryState): string[] {
  const lines = suggestions.map(({ field, value, reason }) => `${setting(field, value)}. ${reason}`);
  return lines.length > 0 ? ['SUGGESTED SETTINGS', ...lines] : [];
}

function faultLines(live: LiveState): string[] {
  const line = ({ code, raisedAt, acknowledged }: Fault) =>
    [
      `Fault ${code}: ${describeFault(code).description}.`,
      ...(raisedAt ? [`Raised ${onPhone(raisedAt.epochMs, DATE_AND_TIME)}.`] : []),
      ...(acknowledged ? ['Acknowledged.'] : isStillPresent(live, code) ? ['Condition still present.'] : []),
    ].join(' ');
  const toRecheck = faultsToRecheck(live).map((code) => `Fault ${code} was acknowledged. No healthy run has followed.`);
  const active = live.faults && (live.faults.length > 0 ? live.faults.map(line) : ['None active.']);
  return readings(live, 'FAULTS', 'faults', active && [...active, ...toRecheck]);
}

function stateLines(live: LiveState): string[] {
  const { status, environment } = live;
  const onOrOff = status?.autoMode == null ? DASH : status.autoMode ? 'on' : 'off';
  const lines = [
    `Motor: ${status?.state ?? DASH} at ${percent(status?.positionPct)}, Auto ${onOrOff}`,
    `Battery: ${percent(environment?.batteryPct)}`,
    `Temperature: ${celsius(ambientOf(live))}`,
  ];
  return readings(live, 'STATE', 'status', status || environment ? lines : null);
}

function clockLines({ live: { config, configAtMs }, nowMs, wallMs }: ReportSource): string[] {
  if (!config?.deviceClock) return [];
  const time = countedOn(config.deviceClock, nowMs - configAtMs);
  const shown = formatZoned(time, time.offsetAssumed ? 'YYYY-MM-DD HH:mm:ss [(no offset given)]' : DATE_AND_TIME);
  return [`Clock: ${shown}. ${clockTrouble(time, phoneTime(wallMs)) ?? 'It agrees with the phone.'}`];
}

function settingLines(source: ReportSource): string[] {
  const { config, environment, schedule } = source.live;
  const lines = [
    ...settingsIn('config').flatMap((key) => setting(key, config?.[key])),
    ...settingsIn('thermostat').flatMap((key) => setting(key, environment?.[key])),
    ...settingsIn('schedule').flatMap((key) => setting(key, schedule?.[key])),
    ...clockLines(source),
  ];
  return readings(source.live, 'SETTINGS', 'config', lines.length > 0 ? lines : null);
}

function counterLines(live: LiveState): string[] {
  const { counters } = live;
  const lines = counters && COUNTERS.map(([label, key, format]) => `${label}: ${format(counters[key])}`);
  return readings(live, 'COUNTERS', 'counters', lines);
}

function runLines({ runs, runCount }: HistoryState): string[] {
  const lines = (run: RecordedRun) => [
    `Run ${run.number}, ended ${onPhone(run.endedAtWallMs, 'HH:mm:ss')}: ${runTitle(run)}`,
    `  ${runOutcome(run)}${run.partial ? ' Seen only in part.' : ''}`,
    `  ${runFigures(run)
      .map(([label, value]) => `${label} ${value}`)
      .join('; ')}`,
    ...(run.gapAfter ? [RUNS_MAY_BE_MISSING] : []),
  ];
  const listed = runs.length < runCount ? ` (${runs.length} listed)` : '';
  return [`RUNS SEEN: ${runCount}${listed}`, ...[...runs].reverse().flatMap(lines)];
}

function linkLines({ mtu, lastReply, dropped, messages }: LinkFacts): string[] {
  const line = ({ atWallMs, way, channel, text, damage }: LoggedMessage) =>
    `${onPhone(atWallMs, 'HH:mm:ss.SSS')} ${way} ${channel} ${text}${damage ? ` (Damaged: ${damage})` : ''}`;
  return [
    'LINK LOG',
    `MTU: ${withUnit(mtu, 'bytes')}`,
    `Last reply took: ${withUnit(lastReply?.tookMs, 'ms')}`,
    `Dropped messages: ${dropped}`,
    ...[...messages].reverse().map(line),
  ];
}

export function buildReport(source: ReportSource): { title: string; text: string } {
  const { motor, live, history, link, wallMs } = source;
  const title = `Motor report: ${printable(motor.name)}`;
  const sections = [
    [title, `ID: ${motor.id}`, `Firmware: ${motor.firmware ?? DASH}`, `Made: ${onPhone(wallMs, DATE_AND_TIME)}`],
    verdictLines(history),
    suggestionLines(history),
    faultLines(live),
    stateLines(live),
    settingLines(source),
    counterLines(live),
    runLines(history),
    link ? linkLines(link) : [],
  ].filter((lines) => lines.length > 0);
  // Line by line, so that no text from a motor can begin a line of its own.
  return { title, text: sections.map((lines) => lines.map(printable).join('\n')).join('\n\n') + '\n' };
}
