/** The visit as plain text, for the system's share sheet. */
import type { RecordedRun } from '../motor/analysis/findings';
import { describeFault, type ReadingChannel } from '../motor/profile';
import type { Fault } from '../motor/protocol/messages';
import { GROUP_CHANNELS, SETTING_NAMES, SETTINGS, type Settings } from '../motor/protocol/settings';
import { formatZoned, phoneTime } from '../motor/protocol/zonedTime';
import { clockTrouble, countedOn } from '../motor/rules/clockDrift';
import { CONTROL_LABELS, formatSetting } from '../motor/wording/controls';
import { COUNTERS } from '../motor/wording/counterWords';
import { UNREADABLE_FAULT } from '../motor/wording/faultWords';
import { celsius, DASH, percent, printable, withUnit } from '../motor/wording/format';
import {
  findingHeadline,
  findingStanding,
  runFigures,
  runOutcome,
  RUNS_MAY_BE_MISSING,
  runTitle,
} from '../motor/wording/runWords';
import { cameBack, codesToRecheck, faultCount } from './faultStanding';
import type { LinkFacts, LoggedMessage } from './link/LinkLog';
import type { HistoryState } from './live/History';
import { ambientOf, isCurrent, isStillPresent, type LiveState } from './live/state';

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

/** Marks a heading or a line whose values are not the motor's present ones. */
const aged = (live: LiveState, channel: ReadingChannel, text: string) =>
  isCurrent(live, channel) ? text : `${text} (last known)`;

const section = (title: string, lines: string[], whenEmpty: string) => [
  title,
  ...(lines.length > 0 ? lines : [whenEmpty]),
];

/** The faults and the findings of the visit, whether or not they have gone since. */
function foundLines({ faultLog, verdict }: HistoryState): string[] {
  const faults = faultLog.map(({ code, times, place }) => {
    const where = place?.positionPct == null ? '' : `, ${place.direction} at ${percent(place.positionPct)}`;
    return `Fault ${code}: ${describeFault(code).description}${times > 1 ? `, ${times} times` : ''}${where}.`;
  });
  const findings = verdict.findings.map((finding) => {
    const advice = finding.status === 'noLongerSeen' ? '' : ` ${finding.advice}`;
    return `${findingHeadline(finding)}. ${finding.text}. ${findingStanding(finding)}.${advice}`;
  });
  return section('FOUND', [...faults, ...findings], 'Nothing.');
}

function changedLines({ settingsSeen }: HistoryState): string[] {
  const lines = SETTING_NAMES.flatMap((name) => {
    const seen = settingsSeen[name];
    if (!seen || seen.first === seen.last) return [];
    return `${CONTROL_LABELS[name]}: from ${formatSetting(name, seen.first)} to ${formatSetting(name, seen.last)}`;
  });
  return section('CHANGED', lines, 'No setting.');
}

function faultLines(live: LiveState, history: HistoryState): string[] {
  if (!live.faults) return ['Active faults: not read'];
  const line = ({ code, raisedAt, acknowledged }: Fault) => {
    const persists = isStillPresent(live, code) || cameBack(history, code);
    return [
      `- Fault ${code}: ${describeFault(code).description}.`,
      ...(raisedAt ? [`Raised ${onPhone(raisedAt.epochMs, DATE_AND_TIME)}.`] : []),
      ...(acknowledged ? ['Acknowledged.'] : persists ? ['Condition still present.'] : []),
    ].join(' ');
  };
  return [
    aged(live, 'faults', `Active faults: ${faultCount(live)}`),
    ...live.faults.map(line),
    ...Array.from({ length: live.unreadableFaults }, () => `- ${UNREADABLE_FAULT}.`),
    ...codesToRecheck(history).map((code) => `Fault ${code} was acknowledged. No run has passed its place since.`),
  ];
}

function nowLines({ live, history }: ReportSource): string[] {
  const { status, environment } = live;
  const { level, headline, detail, next } = history.verdict;
  const isFinding = level === 'possible' || level === 'confirmed';
  const onOrOff = status?.autoMode == null ? DASH : status.autoMode ? 'on' : 'off';
  const lines = [
    `NOW: ${headline}`,
    !isFinding && detail,
    next && `Next: ${next.text}`,
    ...faultLines(live, history),
    status && aged(live, 'status', `Motor: ${status.state} at ${percent(status.positionPct)}, Auto ${onOrOff}`),
    environment && aged(live, 'environment', `Battery: ${percent(environment.batteryPct)}`),
    environment && aged(live, 'environment', `Temperature: ${celsius(ambientOf(live))}`),
  ];
  return lines.flatMap((line) => line || []);
}

function suggestionLines({ suggestions }: HistoryState): string[] {
  const lines = suggestions.map(({ field, value, reason }) => `${setting(field, value)}. ${reason}`);
  return lines.length > 0 ? ['SUGGESTED SETTINGS', ...lines] : [];
}

function clockLines({ live: { config, configAtMs }, nowMs, wallMs }: ReportSource): string[] {
  if (!config?.deviceClock) return [];
  const time = countedOn(config.deviceClock, nowMs - configAtMs);
  const shown = formatZoned(time, time.offsetAssumed ? 'YYYY-MM-DD HH:mm:ss [(no offset given)]' : DATE_AND_TIME);
  return [`Clock: ${shown}. ${clockTrouble(time, phoneTime(wallMs)) ?? 'It agrees with the phone.'}`];
}

function settingLines(source: ReportSource): string[] {
  const { live } = source;
  const reported = { ...live.config, ...live.environment, ...live.schedule };
  const lines = SETTING_NAMES.flatMap((name) =>
    setting(name, reported[name]).map((line) => aged(live, GROUP_CHANNELS[SETTINGS[name].group], line)),
  );
  return section('SETTINGS', [...lines, ...clockLines(source).map((line) => aged(live, 'config', line))], 'Not read.');
}

function counterLines(live: LiveState): string[] {
  const { counters } = live;
  if (!counters) return ['COUNTERS', 'Not read.'];
  const lines = COUNTERS.map(([label, key, format]) => `${label}: ${format(counters[key])}`);
  return [aged(live, 'counters', 'COUNTERS'), ...lines];
}

function runLines({ runs, runCount }: HistoryState): string[] {
  const lines = (run: RecordedRun) => [
    `Run ${run.number}, ended ${onPhone(run.endedAtWallMs, 'HH:mm:ss')}: ${runTitle(run)}`,
    `  ${runOutcome(run)}`,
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
    foundLines(history),
    changedLines(history),
    nowLines(source),
    suggestionLines(history),
    settingLines(source),
    counterLines(live),
    runLines(history),
    link ? linkLines(link) : [],
  ].filter((lines) => lines.length > 0);
  // Line by line, so that no text from a motor can begin a line of its own.
  return { title, text: sections.map((lines) => lines.map(printable).join('\n')).join('\n\n') + '\n' };
}
