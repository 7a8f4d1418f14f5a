import * as v from 'valibot';

import { fullerName, motorName, nameOrId, printable } from './names';

const text = v.pipe(v.string(), v.nonEmpty());
const timestamp = v.pipe(
  v.string(),
  v.check((iso) => !Number.isNaN(Date.parse(iso))),
);

/** Only the id is indispensable: a record with another field spoilt still opens. */
const deviceRecord = v.object({
  id: text,
  nickname: v.fallback(text, ''),
  advertisedName: v.fallback(v.string(), ''),
  addedAt: v.fallback(timestamp, ''),
  lastSeenAt: v.fallback(v.nullable(timestamp), null),
  lastBatteryPct: v.fallback(v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(100))), null),
  firmware: v.fallback(v.nullable(text), null),
});

export type DeviceRecord = v.InferOutput<typeof deviceRecord>;

/** Names may have been stored with a motor's padding, so they are cleaned on the way out of storage. */
export function toRecord(stored: unknown): DeviceRecord | null {
  const result = v.safeParse(deviceRecord, stored);
  if (!result.success) return null;
  const { output } = result;
  const advertisedName = motorName(output.advertisedName) ?? '';
  const chosen = output.nickname === output.advertisedName ? '' : printable(output.nickname);
  return { ...output, advertisedName, nickname: chosen || nameOrId(output.id, advertisedName) };
}

/** A nickname follows the motor's name until somebody chooses one. */
export const followsMotorName = ({ id, nickname, advertisedName }: DeviceRecord) =>
  nickname === nameOrId(id, advertisedName);

/** What has just been learnt of a motor. Null and absent values leave the record as it is. */
export interface DeviceNews {
  id: string;
  seenAtWallMs: number;
  /** From an advertisement, which may cut the name short, or keep an old one until the motor restarts. */
  name?: string | null;
  /** From the motor's Config, which is always whole and current. */
  configName?: string | null;
  firmware?: string | null;
  batteryPct?: number | null;
}

function namesFrom(record: DeviceRecord, news: DeviceNews, outdatedNames: readonly string[]) {
  const { advertisedName, nickname } = record;
  const adopt = (name: string) => ({ advertisedName: name, nickname: followsMotorName(record) ? name : nickname });
  const configName = motorName(news.configName);
  if (configName) return adopt(configName);

  const heard = fullerName(advertisedName, motorName(news.name));
  if (!heard || heard === advertisedName) return { advertisedName, nickname };
  // Storing the outdated name beside the newer nickname keeps that nickname safe after the app restarts, too.
  if (outdatedNames.some((name) => name.startsWith(heard))) return { advertisedName: heard, nickname };
  return adopt(heard);
}

/** @param outdatedNames what the motor was called before its Config said otherwise */
export function changesFrom(
  record: DeviceRecord,
  news: DeviceNews,
  outdatedNames: readonly string[],
): Partial<DeviceRecord> {
  return {
    ...namesFrom(record, news, outdatedNames),
    lastSeenAt: new Date(news.seenAtWallMs).toISOString(),
    lastBatteryPct: news.batteryPct == null ? record.lastBatteryPct : Math.round(news.batteryPct),
    firmware: news.firmware ?? record.firmware,
  };
}

export function newRecord({ id, name, configName, firmware, batteryPct, seenAtWallMs }: DeviceNews): DeviceRecord {
  const advertisedName = motorName(configName) ?? motorName(name) ?? '';
  const now = new Date(seenAtWallMs).toISOString();
  return {
    id,
    nickname: nameOrId(id, advertisedName),
    advertisedName,
    addedAt: now,
    lastSeenAt: now,
    lastBatteryPct: batteryPct == null ? null : Math.round(batteryPct),
    firmware: firmware ?? null,
  };
}
