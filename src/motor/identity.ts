import { CHARACTERISTICS, type Ability } from './profile';

export interface DiscoveredCharacteristic {
  uuid: string;
  abilities: readonly Ability[];
}

const sameUuid = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

export function advertisesService(serviceUuids: readonly string[], wanted: string): boolean {
  return serviceUuids.some((uuid) => sameUuid(uuid, wanted));
}

/** Whether a service has all seven of the maker's characteristics, each able to do its job. */
export function isMakersMotor(found: readonly DiscoveredCharacteristic[]): boolean {
  return Object.values(CHARACTERISTICS).every(({ uuid, abilities }) =>
    found.some((each) => sameUuid(each.uuid, uuid) && abilities.every((needed) => each.abilities.includes(needed))),
  );
}
