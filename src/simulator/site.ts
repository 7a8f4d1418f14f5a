import type { Clock } from '../services/clock';
import type { Dialect } from './dialect';
import { otherDevice } from './peripheral';
import { SimulatedMotor, type MotorOptions } from './SimulatedMotor';
import { SimulatedRadio } from './SimulatedRadio';

export interface SiteOptions {
  motors?: number;
  others?: number;
  mtu?: number;
  roundTripMs?: number;
  statusHz?: number;
  seed?: number;
  dialect?: Dialect;
}

const FIRST_MOTORS: Omit<MotorOptions, 'id'>[] = [
  { rssi: -52, settings: { name: 'Roof vent', travelTimeS: 12, maxRunS: 30 } },
  {
    rssi: -68,
    firmware: [1, 3, 0],
    positionPct: 35,
    settings: { name: 'Coop door', travelTimeS: 20, enabled: true },
    world: { batteryPct: 54, sunny: false, ambientC: 17.2 },
    mechanics: { tightPlace: { atPct: 62, widthPct: 8, rise: 0.55 } },
  },
  // An older firmware, with no tag and two settings missing.
  { rssi: -84, firmware: null, lacks: ['hysteresisC', 'maxOpenPct'], settings: { name: 'Skylight' } },
];

const address = (prefix: string, index: number) =>
  `${prefix}:${(0x2a11 + index * 263)
    .toString(16)
    .toUpperCase()
    .padStart(6, '0')
    .replace(/..(?!$)/g, '$&:')}`;

/** A place with some of the maker's motors and some other makers' devices in range. */
export function createSite(
  clock: Clock,
  { motors = 3, others = 4, statusHz, seed = 1, dialect, ...air }: SiteOptions = {},
) {
  const ours = Array.from({ length: motors }, (_, index) => {
    const options = FIRST_MOTORS[index] ?? { rssi: -55 - (index % 40), settings: { name: `Vent ${index + 1}` } };
    return new SimulatedMotor(clock, {
      ...options,
      id: address('C4:7C:3E', index),
      statusHz,
      dialect,
      seed: seed + index,
    });
  });
  // The first goes by one of our motors' names, which must not get it listed.
  const theirs = Array.from({ length: others }, (_, index) =>
    otherDevice(address('5A:10:9B', index), index === 0 ? 'Roof vent' : `Speaker ${index}`),
  );
  return { motors: ours, radio: new SimulatedRadio(clock, [...ours, ...theirs], { seed, ...air }) };
}

export type Site = ReturnType<typeof createSite>;
