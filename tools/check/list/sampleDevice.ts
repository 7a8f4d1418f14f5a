import { MOTOR_SERVICE_UUID } from '../../../src/motor/profile';
import { shortUuid } from '../../../src/motor/protocol/uuid';
import type { ListedCharacteristic, NobleGatt } from '../../bluetooth/NobleGatt';
import type { Surroundings } from '../findMotor';
import { MessageJoiner } from '../MessageJoiner';
import type { Received } from '../traffic';
import { CheckEnded, explain, limited, Rejected, seconds, sleep, WAIT_MS } from '../waiting';

/** Time for a person to make a quiet motor report, by its wired switch. */
const LISTEN_MS = 15_000;
/** Bluetooth's own Generic Attribute service, which notifies only of a change to the other services. */
const GENERIC_ATTRIBUTE = '1801';

export interface SampledCharacteristic extends ListedCharacteristic {
  sample?: Received;
  /** Why there is no sample of something that can be read or subscribed to. */
  problem?: string;
}

export interface SampledService {
  uuid: string;
  characteristics: SampledCharacteristic[];
}

/** Keeps the first message that is JSON, or else whatever came first. */
function joinerFor(characteristic: SampledCharacteristic): MessageJoiner {
  return new MessageJoiner(characteristic.uuid, (message) => {
    if (!characteristic.sample || (characteristic.sample.value === undefined && message.value !== undefined)) {
      characteristic.sample = message;
    }
  });
}

async function readSample({ clock, signal }: Surroundings, gatt: NobleGatt, characteristic: SampledCharacteristic) {
  const joiner = joinerFor(characteristic);
  try {
    joiner.push(
      await limited(gatt.read(characteristic.uuid), 'a read', { clock, signal, limitMs: WAIT_MS.pairing }),
      0,
    );
    joiner.flush();
    characteristic.problem = 'empty';
  } catch (error) {
    if (!(error instanceof Rejected)) throw error;
    characteristic.problem = 'the read got a Bluetooth error';
  }
}

async function listenForSamples(
  surroundings: Surroundings,
  gatt: NobleGatt,
  silent: SampledCharacteristic[],
  hasDropped: () => boolean,
) {
  const { clock, signal, print } = surroundings;
  let failure: Error | undefined;
  const subscriptions = silent.map((characteristic) => {
    const joiner = joinerFor(characteristic);
    characteristic.problem = `nothing came within ${seconds(LISTEN_MS)}`;
    const onError = (cause: Error) => {
      const error = explain(cause, 'subscribing');
      if (error instanceof Rejected) characteristic.problem = error.message;
      else failure = error;
    };
    return { joiner, cancel: gatt.monitor(characteristic.uuid, (packet) => joiner.push(packet, 0), onError) };
  });
  // One that can be written is likely to speak only in reply.
  const isAwaited = ({ sample, abilities }: SampledCharacteristic) =>
    sample?.value === undefined && !abilities.includes('write');
  const endMs = clock.now() + LISTEN_MS;
  await sleep(clock, 1_000);
  if (silent.some(isAwaited)) print('Listening. If the motor reports only changes, move it by its wired switch now.');
  while (silent.some(isAwaited) && clock.now() < endMs && !failure && !signal.aborted && !hasDropped()) {
    await sleep(clock, 250);
  }
  for (const { joiner, cancel } of subscriptions) {
    joiner.flush();
    cancel();
  }
  silent
    .filter(({ abilities }) => abilities.includes('write'))
    .forEach((each) => (each.problem = 'nothing came unasked'));
  if (failure) throw failure;
  if (signal.aborted || hasDropped()) throw new CheckEnded(signal.aborted ? 'interrupted' : 'the link dropped');
}

/** Connects, and takes one value from every characteristic that gives any. */
export async function sampleDevice(surroundings: Surroundings, id: string): Promise<SampledService[]> {
  const { port, clock, signal } = surroundings;
  let hasDropped = false;
  const gatt = port.device(id, MOTOR_SERVICE_UUID, () => (hasDropped = true));
  const inTime = <T>(operation: Promise<T>, what: string) =>
    limited(operation, what, { clock, signal, limitMs: WAIT_MS.pairing });
  const services: SampledService[] = [];
  try {
    await inTime(gatt.connect(WAIT_MS.connect), 'connecting');
    for (const uuid of await inTime(gatt.listServices(), 'discovery')) {
      const characteristics: SampledCharacteristic[] = await inTime(gatt.discover(uuid), 'discovery');
      await gatt.negotiateMtu();
      services.push({ uuid, characteristics });
      for (const each of characteristics.filter(({ abilities }) => abilities.includes('read'))) {
        await readSample(surroundings, gatt, each);
      }
      const silent = characteristics.filter(({ abilities, sample }) => abilities.includes('notify') && !sample);
      if (silent.length > 0 && shortUuid(uuid) !== GENERIC_ATTRIBUTE) {
        await listenForSamples(surroundings, gatt, silent, () => hasDropped);
      }
    }
    return services;
  } finally {
    await limited(gatt.close(), 'disconnecting', { clock, limitMs: WAIT_MS.operation }).catch(() => {});
  }
}
