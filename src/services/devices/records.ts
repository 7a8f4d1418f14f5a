import * as v from 'valibot';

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

export function toRecord(stored: unknown): DeviceRecord | null {
  const result = v.safeParse(deviceRecord, stored);
  if (!result.success) return null;
  const { output } = result;
  return { ...output, nickname: output.nickname || defaultNickname(output) };
}

/** The end of the id, which is what tells two motors of the same name apart. */
export const shortId = (id: string) => id.replace(/[^0-9a-z]/gi, '').slice(-4);

export const defaultNickname = ({ id, advertisedName }: Pick<DeviceRecord, 'id' | 'advertisedName'>) =>
  advertisedName || `Motor ${shortId(id)}`;

/** What has just been learnt of a motor. Null and absent values leave the record as it is. */
export interface DeviceNews {
  id: string;
  seenAtWallMs: number;
  name?: string | null;
  firmware?: string | null;
  batteryPct?: number | null;
}

/** The fields that news changes. A nickname follows the motor's name only until somebody chooses one. */
export function changesFrom(record: DeviceRecord, news: DeviceNews): Partial<DeviceRecord> {
  const advertisedName = news.name || record.advertisedName;
  const chosen = record.nickname !== defaultNickname(record);
  return {
    advertisedName,
    nickname: chosen ? record.nickname : defaultNickname({ id: record.id, advertisedName }),
    lastSeenAt: new Date(news.seenAtWallMs).toISOString(),
    lastBatteryPct: news.batteryPct == null ? record.lastBatteryPct : Math.round(news.batteryPct),
    firmware: news.firmware ?? record.firmware,
  };
}

export function newRecord({ id, name, firmware, seenAtWallMs }: DeviceNews): DeviceRecord {
  const advertisedName = name ?? '';
  const now = new Date(seenAtWallMs).toISOString();
  return {
    id,
    nickname: defaultNickname({ id, advertisedName }),
    advertisedName,
    addedAt: now,
    lastSeenAt: now,
    lastBatteryPct: null,
    firmware: firmware ?? null,
  };
}
