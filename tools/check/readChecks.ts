/** The checks that write nothing. */
import { CHARACTERISTICS, COMPANY_ID, MOTOR_SERVICE_UUID, type Ability, type Channel } from '../../src/motor/profile';
import type { Advertisement, RadioPort } from '../../src/services/radio/port';
import type { Findings } from './Findings';
import { OperationFailed, WAIT_MS, type Probe } from './Probe';
import type { Traffic } from './traffic';

const SPEC_PROPERTIES: Record<Channel, Ability[]> = {
  command: ['write'],
  status: ['notify'],
  environment: ['notify'],
  faults: ['read', 'notify'],
  counters: ['read'],
  config: ['read', 'write'],
  schedule: ['read', 'write'],
};
const CHANNELS = Object.keys(SPEC_PROPERTIES) as Channel[];
const REPORTS = ['status', 'environment', 'faults'] as const;
const LISTEN_MS = 1_500;
/** A report of 16 KiB in packets of 20 bytes takes this long on a slow link. */
const LONG_REPORT_MS = 30_000;

export const listsService = ({ serviceUuids }: Advertisement) => serviceUuids.includes(MOTOR_SERVICE_UUID);

export function judgeAdvertisement(findings: Findings, found: Advertisement): void {
  const tag = found.manufacturerData;
  const text = `services [${found.serviceUuids.join(', ')}], manufacturer data [${Buffer.from(tag ?? []).toString('hex')}]`;
  const heard: Traffic[] = [{ direction: 'received', channel: 'advertisement', bytes: Buffer.from(text), atMs: 0 }];
  const isTag = tag?.length === COMPANY_ID.length + 3 && COMPANY_ID.every((byte, index) => tag[index] === byte);
  findings.judge('advertises-service', !listsService(found) && `${MOTOR_SERVICE_UUID} is not listed`, heard);
  findings.judge('firmware-tag', tag && !isTag && 'the data has another length or company id', heard);
}

export function judgeCharacteristics(findings: Findings, probe: Probe): void {
  const missing = CHANNELS.filter((channel) => !probe.abilitiesOf(channel));
  const lacking = CHANNELS.filter((channel) => !missing.includes(channel)).flatMap((channel) =>
    SPEC_PROPERTIES[channel]
      .filter((ability) => !probe.can(channel, ability))
      .map((ability) => `${channel} lacks ${ability}`),
  );
  findings.judge(
    'characteristics',
    missing.map((channel) => `no ${channel} (${CHARACTERISTICS[channel].uuid})`).join('; '),
  );
  if (missing.length < CHANNELS.length) findings.judge('properties', lacking.join('; '));
  const command = probe.abilitiesOf('command');
  if (command)
    findings.judge('command-notifies', !command.includes('notify') && `its properties are: ${command.join(', ')}`);
}

export async function checkReads(findings: Findings, probe: Probe): Promise<void> {
  // Faults is read before it is subscribed to, as the app does.
  for (const channel of CHANNELS.filter((each) => SPEC_PROPERTIES[each].includes('read') && probe.can(each, 'read'))) {
    const seen = probe.watch();
    try {
      const { message, isCutShort } = await probe.read(channel);
      findings.judge('readable', !message && `${channel} gave an empty value or an error`);
      if (isCutShort || (message?.bytes.length ?? 0) > 512) {
        findings.judge('long-read', isCutShort && 'further reads never reached the end', seen.traffic());
      }
    } catch (error) {
      if (!(error instanceof OperationFailed)) throw error;
      findings.judge('readable', `${error.message}. The motor may need pairing first.`);
    }
  }
  findings.skip(['long-read'], 'no value is longer than one read');
}

export async function checkSubscriptions(findings: Findings, probe: Probe): Promise<void> {
  const seen = probe.watch();
  const silent = () => REPORTS.filter((channel) => probe.can(channel, 'notify') && seen.reports(channel).length === 0);
  (['command', ...REPORTS] as const).forEach((channel) => probe.subscribe(channel));
  await probe.until(() => silent().length === 0);
  await probe.until(() => !probe.isReceiving, LONG_REPORT_MS);
  probe.flushAbandoned();
  const silentOnes = silent();
  if (REPORTS.some((channel) => probe.can(channel, 'notify'))) {
    const problem =
      silentOnes.length > 0 && `nothing came on ${silentOnes.join(', ')} within ${WAIT_MS.report / 1000} s`;
    findings.judge('report-on-subscription', problem, seen.traffic());
  }
  for (const channel of silentOnes) if (channel !== 'faults' && probe.can(channel, 'read')) await probe.read(channel);

  if (silentOnes.includes('status') || !probe.can('status', 'notify')) {
    return findings.skip(['report-on-resubscription'], 'the first subscription brought no Status');
  }
  const again = probe.watch();
  probe.subscribe('status');
  const came = await probe.until(() => again.reports('status').length > 0);
  findings.judge('report-on-resubscription', !came && 'nothing came on status');
}

export async function checkQuietWhenConnected(
  findings: Findings,
  probe: Probe,
  port: RadioPort,
  id: string,
): Promise<void> {
  let heard = false;
  let canScan = true;
  const stopScan = port.scan(
    MOTOR_SERVICE_UUID,
    (found) => (heard ||= found.id === id),
    () => (canScan = false),
  );
  await probe.until(() => heard, LISTEN_MS).finally(stopScan);
  if (canScan) findings.judge('quiet-when-connected', heard && 'its advertisement was heard during the connection');
  else findings.skip(['quiet-when-connected'], 'this adapter cannot scan while connected');
}
