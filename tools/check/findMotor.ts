import { MOTOR_SERVICE_UUID } from '../../src/motor/profile';
import { advertisesService } from '../../src/motor/protocol/identity';
import type { Clock } from '../../src/services/clock';
import type { Advertisement } from '../../src/services/radio/port';
import type { NoblePort } from '../bluetooth/NoblePort';
import { printable } from '../printable';
import { CheckEnded, sleep } from './waiting';

/** The scan goes on after the first motor is heard, so that a second one is noticed and the wrong one never moved. */
const SCAN_MS = { longest: 15_000, afterFirstHeard: 2_500, poll: 100 };

export const LIST_ADVICE =
  'To see what is in range, and what to put in src/motor/profile.ts: npm run check-motor -- --list';

export interface Surroundings {
  port: NoblePort;
  clock: Clock;
  /** Ends the work early. A motor that was written to is still stopped and restored. */
  signal: AbortSignal;
  print(text: string): void;
}

const plainId = (id: string) => id.replace(/[:-]/g, '').toLowerCase();

export const listsService = ({ serviceUuids }: Advertisement) => advertisesService(serviceUuids, MOTOR_SERVICE_UUID);

export const describeMotor = ({ id, localName }: Advertisement) => `"${printable(localName ?? '')}" (${id})`;

/** Scans until a little after a device that is wanted has been heard. @returns every device that was heard */
export async function scan(
  { port, clock, signal, print }: Surroundings,
  isWanted: (found: Advertisement) => boolean,
): Promise<Advertisement[]> {
  const heard = new Map<string, Advertisement>();
  let endMs = clock.now() + SCAN_MS.longest;
  let hasFailed = false;
  const onFound = (found: Advertisement) => {
    heard.set(found.id, found);
    if (isWanted(found)) endMs = Math.min(endMs, clock.now() + SCAN_MS.afterFirstHeard);
  };
  print(`Scanning for up to ${SCAN_MS.longest / 1000} s…`);
  const stopScan = port.scan(MOTOR_SERVICE_UUID, onFound, () => (hasFailed = true));
  while (clock.now() < endMs && !signal.aborted && !hasFailed) await sleep(clock, SCAN_MS.poll);
  stopScan();
  if (signal.aborted) throw new CheckEnded('interrupted');
  if (hasFailed) throw new CheckEnded('the adapter could not scan');
  return [...heard.values()];
}

/** @param wanted a name or an id. Without one, the motor has to be the only one in range. */
export async function findMotor(surroundings: Surroundings, wanted?: string): Promise<Advertisement> {
  const hasId = ({ id }: Advertisement) => plainId(id) === plainId(wanted ?? '');
  const hasName = ({ localName }: Advertisement) =>
    localName?.replaceAll('\0', '').trim().toLowerCase() === wanted?.trim().toLowerCase();
  const fits = (found: Advertisement) => (wanted ? hasId(found) || hasName(found) : listsService(found));
  // Another maker's device may share a motor's name, so a name alone does not end the scan.
  const heard = await scan(surroundings, (found) => hasId(found) || (fits(found) && listsService(found)));
  const motors = heard.filter(listsService);
  const named = (devices: Advertisement[]) => devices.map(describeMotor).join(', ');

  const fitting = (motors.some(fits) ? motors : heard).filter(fits);
  if (fitting.length > 1) {
    throw new CheckEnded(`more than one device fits. Choose with --motor <id>: ${named(fitting)}`);
  }
  if (fitting[0]) return fitting[0];
  if (motors.length > 0) throw new CheckEnded(`no motor is called "${wanted}". In range: ${named(motors)}`);
  throw new CheckEnded(
    'no motor was heard. Make sure that it is powered, within about 10 m and not connected to a phone. ' +
      `A motor must advertise its service, which the profile gives as ${MOTOR_SERVICE_UUID}. ${LIST_ADVICE}`,
  );
}
