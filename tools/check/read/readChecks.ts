/** The checks that write nothing. */
import {
  CHARACTERISTICS,
  firmwareTag,
  MOTOR_SERVICE_UUID,
  type Ability,
  type Channel,
} from '../../../src/motor/profile';
import type { Advertisement } from '../../../src/services/radio/port';
import { SMALLEST_MTU } from '../../bluetooth/NobleGatt';
import type { NoblePort } from '../../bluetooth/NoblePort';
import type { Findings } from '../Findings';
import { LIST_ADVICE, listsService } from '../findMotor';
import { NOTIFYING_CHANNELS, type Probe } from '../Probe';
import type { Traffic } from '../traffic';
import { CheckEnded, Rejected, seconds, WAIT_MS } from '../waiting';

const CHANNELS = Object.keys(CHARACTERISTICS) as Channel[];
const REPORTS = ['status', 'environment', 'faults'] as const;
const LISTEN_MS = 1_500;
/** A report of 16 KiB in packets of 20 bytes takes this long on a slow link. */
const LONG_REPORT_MS = 30_000;

const neededOf = (channel: Channel): readonly Ability[] => CHARACTERISTICS[channel].abilities;

function judgeAdvertisement(findings: Findings, found: Advertisement): void {
  const data = found.manufacturerData;
  const text = `services [${found.serviceUuids.join(', ')}], manufacturer data [${Buffer.from(data ?? []).toString('hex')}]`;
  const heard: Traffic = { direction: 'received', channel: 'advertisement', bytes: Buffer.from(text), atMs: 0 };
  const evidence = { traffic: () => [heard] };
  findings.judge('advertises-service', !listsService(found) && `${MOTOR_SERVICE_UUID} is not listed`, evidence);
  findings.judge('firmware-tag', data && !firmwareTag(data) && 'the data has another length or company id', evidence);
}

function judgeCharacteristics(findings: Findings, probe: Probe): void {
  const missing = CHANNELS.filter((channel) => !probe.abilities[channel]);
  findings.judge('characteristics', missing.map((each) => `no ${each} (${CHARACTERISTICS[each].uuid})`).join('; '));

  const lacking = CHANNELS.filter((channel) => !missing.includes(channel)).flatMap((channel) =>
    neededOf(channel)
      .filter((ability) => !probe.can(channel, ability))
      .map((ability) => `${channel} lacks ${ability}`),
  );
  findings.judge('properties', lacking.join('; '));
}

async function checkReads(findings: Findings, probe: Probe): Promise<void> {
  for (const channel of CHANNELS.filter((each) => neededOf(each).includes('read') && probe.can(each, 'read'))) {
    try {
      const { message } = await probe.read(channel);
      findings.judge('readable', !message && `${channel} gave an empty value`);
    } catch (error) {
      if (!(error instanceof Rejected)) throw error;
      findings.judge('readable', `${channel} gave a Bluetooth error`);
    }
  }
}

/** Subscribes to everything, and waits for the first report on each of these channels. @returns those that sent none */
export async function listen(probe: Probe, expected: Channel[] = [...probe.reportsOnSubscription]): Promise<Channel[]> {
  const seen = probe.watch();
  const silent = () => expected.filter((channel) => seen.reports(channel).length === 0);
  NOTIFYING_CHANNELS.forEach((channel) => probe.subscribe(channel));
  await probe.until(() => silent().length === 0);
  await probe.until(() => !probe.isReceiving, LONG_REPORT_MS);
  probe.flushAbandoned();
  return silent();
}

async function checkSubscriptions(findings: Findings, probe: Probe): Promise<void> {
  const expected = REPORTS.filter((channel) => probe.can(channel, 'notify'));
  const silent = await listen(probe, expected);
  for (const channel of expected) {
    if (!silent.includes(channel)) probe.reportsOnSubscription.add(channel);
    // Where a second subscription brings nothing, a fresh report has to be read.
    if (probe.reportsOnSubscription.has(channel) && !(await probe.subscribeAgain(channel))) {
      probe.reportsOnSubscription.delete(channel);
    }
    const isSilent = !probe.reportsOnSubscription.has(channel);
    const problem = `nothing came on ${channel} within ${seconds(WAIT_MS.report)} of a subscription`;
    findings.judge('report-on-subscription', isSilent && problem);
    if (isSilent && channel !== 'faults') await probe.refresh(channel);
  }
}

async function checkQuietWhenConnected(findings: Findings, probe: Probe, port: NoblePort, id: string): Promise<void> {
  let isHeard = false;
  let canScan = true;
  const stopScan = port.scan(
    MOTOR_SERVICE_UUID,
    (found) => (isHeard ||= found.id === id),
    () => (canScan = false),
  );
  await probe.until(() => isHeard, LISTEN_MS).finally(stopScan);
  if (canScan) findings.judge('quiet-when-connected', isHeard && 'its advertisement was heard during the connection');
  else findings.skip('quiet-when-connected', 'this adapter cannot scan while connected');
}

/** At a large MTU no report has to be split, so a firmware that splits them wrongly would go unnoticed. */
async function hearSplitReports(probe: Probe): Promise<void> {
  if (probe.reportsOnSubscription.size === 0 || probe.received.some(({ wasSplit }) => wasSplit)) return;
  await probe.connect(SMALLEST_MTU);
  await listen(probe);
  await probe.connect();
  await listen(probe);
}

export async function runReadChecks(
  findings: Findings,
  probe: Probe,
  port: NoblePort,
  found: Advertisement,
): Promise<void> {
  // That is no fault of the firmware: the profile is not yet filled in, or this is some other device.
  if (!CHANNELS.some((channel) => probe.abilities[channel])) {
    throw new CheckEnded(`the device has none of the profile's UUIDs. ${LIST_ADVICE}`);
  }
  judgeAdvertisement(findings, found);
  judgeCharacteristics(findings, probe);
  await checkReads(findings, probe);
  await checkSubscriptions(findings, probe);
  await checkQuietWhenConnected(findings, probe, port, found.id);
  await hearSplitReports(probe);
}
