import * as v from 'valibot';

export type Json = Record<string, unknown>;

export const isJsonObject = (json: unknown): json is Json =>
  typeof json === 'object' && json !== null && !Array.isArray(json);

export interface Field<T> {
  key: string;
  label: string;
  schema: v.GenericSchema<unknown, T>;
  /** A setting that is absent is one that the firmware lacks, where an absent reading is "no reading". */
  isSetting?: boolean;
}

/** Where on the wire each value of a message is, and how it is read. */
export type Fields<T> = { [Name in keyof T]-?: Field<NonNullable<T[Name]>> };

const QUOTED_CHARACTERS = 40;

/** One value, or null with its cause added to `unread`. */
export function readValue<T>(raw: unknown, { label, schema }: Omit<Field<T>, 'key'>, unread: string[]): T | null {
  if (raw == null) return null;
  const result = v.safeParse(schema, raw, { abortPipeEarly: true });
  if (result.success) return result.output;
  const sent = (typeof raw === 'string' ? raw : JSON.stringify(raw)).slice(0, QUOTED_CHARACTERS);
  unread.push(`${label}: the motor sent “${sent}”, which ${result.issues[0].message}.`);
  return null;
}

/** A value that cannot be read spoils no other. */
export function readFields<T>(json: Json, fields: Fields<T>, unread: string[]): T {
  const values: Json = {};
  for (const [name, field] of Object.entries<Field<unknown>>(fields)) {
    if (!field.isSetting || field.key in json) values[name] = readValue(json[field.key], field, unread);
  }
  return values as T;
}

export const hasAnyField = <T>(json: Json, fields: Fields<T>) =>
  Object.values<Field<unknown>>(fields).some(({ key }) => key in json);

export function writeFields<T>(values: Partial<T>, fields: Fields<T>): Json {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [fields[name as keyof T].key, value]));
}
