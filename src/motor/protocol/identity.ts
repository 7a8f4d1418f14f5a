import { CHARACTERISTICS, type Ability, type Channel } from '../profile';
import { capitalised } from '../wording/format';
import { fullUuid } from './uuid';

export interface DiscoveredCharacteristic {
  uuid: string;
  abilities: readonly Ability[];
}

const sameUuid = (a: string, b: string) => fullUuid(a) === fullUuid(b);

export function advertisesService(serviceUuids: readonly string[], wanted: string): boolean {
  return serviceUuids.some((uuid) => sameUuid(uuid, wanted));
}

export type Abilities = Record<Channel, readonly Ability[] | undefined>;

const CHANNELS = Object.keys(CHARACTERISTICS) as Channel[];

/** What each of the maker's characteristics can do on this device; undefined for one that is not there. */
export function abilitiesOf(found: readonly DiscoveredCharacteristic[]): Abilities {
  const of = (channel: Channel) => found.find(({ uuid }) => sameUuid(uuid, CHARACTERISTICS[channel].uuid))?.abilities;
  return Object.fromEntries(CHANNELS.map((channel) => [channel, of(channel)])) as Abilities;
}

const ABILITY_WORDS = { read: 'read', write: 'write with response', notify: 'notify' };

/** What keeps a device from being one of the maker's motors, in words that follow "It lacks". Null if nothing does. */
export function whatItLacks(abilities: Abilities): string | null {
  if (CHANNELS.every((channel) => !abilities[channel])) return "the motor's service";
  const gaps = CHANNELS.flatMap((channel) => {
    const [name, has] = [capitalised(channel), abilities[channel]];
    if (!has) return `the ${name} characteristic`;
    const needed: readonly Ability[] = CHARACTERISTICS[channel].abilities;
    return needed.flatMap((ability) => (has.includes(ability) ? [] : `“${ABILITY_WORDS[ability]}” on ${name}`));
  });
  return gaps.join(', ') || null;
}
