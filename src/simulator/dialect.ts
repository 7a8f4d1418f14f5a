import { CHARACTERISTICS, type Ability, type Channel } from '../motor/profile';
import type { DiscoveredCharacteristic } from '../motor/protocol/identity';

/** The choices that the spec leaves to a firmware. */
export interface Dialect {
  repliesOn: 'command' | 'status' | 'environment' | null;
  reportsOnSubscription: boolean;
  /** Whether Status and Environment can also be read. */
  readableReports: boolean;
  bareFaultList: boolean;
}

export const DIALECTS = {
  /** Everything that docs/protocol.md recommends. */
  recommended: { repliesOn: 'command', reportsOnSubscription: true, readableReports: false, bareFaultList: false },
  repliesOnStatus: { repliesOn: 'status', reportsOnSubscription: true, readableReports: false, bareFaultList: true },
  /** Replies, but sends nothing on subscription. */
  quiet: { repliesOn: 'command', reportsOnSubscription: false, readableReports: false, bareFaultList: false },
  /** The least that the spec allows: no replies, and reports only when something changes. */
  minimal: { repliesOn: null, reportsOnSubscription: false, readableReports: false, bareFaultList: true },
  minimalReadable: { repliesOn: null, reportsOnSubscription: false, readableReports: true, bareFaultList: true },
} as const satisfies Record<string, Dialect>;

export function characteristicsOf({ repliesOn, readableReports }: Dialect): DiscoveredCharacteristic[] {
  const readable: Ability[] = readableReports ? ['read'] : [];
  const abilities: Partial<Record<Channel, Ability[]>> = {
    command: repliesOn === 'command' ? ['write', 'notify'] : ['write'],
    status: ['notify', ...readable],
    environment: ['notify', ...readable],
  };
  return Object.entries(CHARACTERISTICS).map(([channel, required]) => ({
    uuid: required.uuid,
    abilities: abilities[channel as Channel] ?? required.abilities,
  }));
}
