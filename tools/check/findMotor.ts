import { MOTOR_SERVICE_UUID } from '../../src/motor/profile';
import type { Clock } from '../../src/services/clock';
import type { Advertisement, RadioPort } from '../../src/services/radio/port';
import { printable } from '../printable';
import { CheckEnded } from './Probe';
import { listsService } from './readChecks';

/** The scan goes on after the first motor is heard, so that a second one is noticed and the wrong one never moved. */
const SCAN_MS = { longest: 15_000, afterFirstHeard: 2_500, poll: 50 };

const plainId = (id: string) => id.replace(/[:-]/g, '').toLowerCase();

export const describeMotor = ({ id, localName }: Advertisement) => `"${printable(localName ?? '')}" (${id})`;

/** @param wanted a name or an id. Without one, the motor has to be the only one in range. */
export async function findMotor(
  port: RadioPort,
  clock: Clock,
  signal: AbortSignal,
  wanted?: string,
): Promise<Advertisement> {
  const heard = new Map<string, Advertisement>();
  const isNamed = ({ id, localName }: Advertisement, name: string) =>
    plainId(id) === plainId(name) || localName?.replaceAll('\0', '').trim().toLowerCase() === name.toLowerCase();
  const candidates = () => [...heard.values()].filter((each) => (wanted ? isNamed(each, wanted) : listsService(each)));

  let endMs = clock.now() + SCAN_MS.longest;
  const stopScan = port.scan(
    MOTOR_SERVICE_UUID,
    (found) => heard.set(found.id, found),
    () => (endMs = 0),
  );
  while (clock.now() < endMs && !signal.aborted) {
    await new Promise<void>((resolve) => clock.after(SCAN_MS.poll, resolve));
    if (candidates().some(listsService)) endMs = Math.min(endMs, clock.now() + SCAN_MS.afterFirstHeard);
  }
  stopScan();
  if (signal.aborted) throw new CheckEnded('interrupted');

  // Another maker's device may share a motor's name.
  const [motor, ...others] = candidates().some(listsService) ? candidates().filter(listsService) : candidates();
  if (motor && others.length === 0) return motor;
  const inRange = [...heard.values()].filter(listsService).map(describeMotor).join(', ');
  if (motor)
    throw new CheckEnded(
      `more than one device fits. Choose with --motor <id>: ${[motor, ...others].map(describeMotor).join(', ')}`,
    );
  if (inRange) throw new CheckEnded(`no motor is called "${wanted}". In range: ${inRange}`);
  throw new CheckEnded(
    'no motor was heard. Make sure that it is powered, within about 10 m and not connected to a phone. ' +
      `If it does not advertise ${MOTOR_SERVICE_UUID}, name it with --motor`,
  );
}
