/** `--list`: what is advertising, and what one device has. It reads and subscribes, and writes no message. */
import { shortUuid } from '../../../src/motor/protocol/uuid';
import type { Advertisement } from '../../../src/services/radio/port';
import { printable } from '../../printable';
import { EXIT_CODES } from '../checkMotor';
import { describeMotor, findMotor, listsService, scan, type Surroundings } from '../findMotor';
import { shortened, type Received } from '../traffic';
import { proposeProfile } from './proposeProfile';
import { sampleDevice, type SampledCharacteristic } from './sampleDevice';

function advertisementLines(found: Advertisement): string[] {
  const { rssi, serviceUuids, manufacturerData } = found;
  return [
    `${describeMotor(found)}${rssi === null ? '' : `, ${rssi} dBm`}${listsService(found) ? ', fits the profile' : ''}`,
    `  advertises ${serviceUuids.map(shortUuid).join(', ') || 'no service'}`,
    ...(manufacturerData ? [`  manufacturer data ${Buffer.from(manufacturerData).toString('hex')}`] : []),
  ];
}

function describeSample(sample: Received): string {
  const text = sample.bytes.toString();
  const isText = /^[^\p{Cc}\ufffd]+[\s\0]*$/u.test(text.replace(/\s/g, ' '));
  return shortened(isText ? printable(text) : `bytes ${sample.bytes.toString('hex')}`, sample);
}

function characteristicLines({ uuid, properties, sample, problem }: SampledCharacteristic): string[] {
  const shown = sample ? describeSample(sample) : problem;
  return [`  ${shortUuid(uuid)}  ${properties.join(', ')}`, ...(shown ? [`    ${shown}`] : [])];
}

async function listAdvertisers(surroundings: Surroundings): Promise<void> {
  const heard = await scan(surroundings, () => false);
  if (heard.length === 0) throw new Error('nothing is advertising. Disconnect any phone from the motor');
  const nearestFirst = heard.sort((a, b) => (b.rssi ?? -Infinity) - (a.rssi ?? -Infinity) || 0);
  surroundings.print(nearestFirst.flatMap(advertisementLines).join('\n'));
  surroundings.print('\nTo look inside one: npm run check-motor -- --list --motor <name or id>');
}

async function listDevice(surroundings: Surroundings, wanted: string): Promise<void> {
  const { print } = surroundings;
  const found = await findMotor(surroundings, wanted);
  print(advertisementLines(found).join('\n'));
  const services = await sampleDevice(surroundings, found.id);
  for (const { uuid, characteristics } of services) {
    print([`\nService ${shortUuid(uuid)}`, ...characteristics.flatMap(characteristicLines)].join('\n'));
  }
  print(`\n${proposeProfile(found, services).map(printable).join('\n')}`);
}

/** @returns the exit code */
export async function list(surroundings: Surroundings, wanted?: string): Promise<number> {
  try {
    await (wanted ? listDevice(surroundings, wanted) : listAdvertisers(surroundings));
    return EXIT_CODES.passed;
  } catch (error) {
    surroundings.print(
      `The listing did not finish: ${printable(error instanceof Error ? error.message : String(error))}.`,
    );
    return EXIT_CODES.incomplete;
  }
}
