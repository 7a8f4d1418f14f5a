import * as v from 'valibot';

import { KEYS } from '../../profile';

export type Json = Record<string, unknown>;

export const isJsonObject = (json: unknown): json is Json =>
  typeof json === 'object' && json !== null && !Array.isArray(json);

export interface Field<T> {
  label: string;
  schema: v.GenericSchema<unknown, T>;
  /** Absent, it is something that the firmware lacks. Any other absent value is "no reading". */
  isOptional?: boolean;
}

/** How each value of a message is read. Its key on the wire is in the profile. */
export type Fields<T> = { [Name in keyof T]-?: Field<NonNullable<T[Name]>> };

const QUOTED_CHARACTERS = 40;

/** One value, or null with its cause added to `unread`. */
export function readValue<T>(raw: unknown, { label, schema }: Field<T>, unread: string[]): T | null {
  if (raw == null) return null;
  const result = v.safeParse(schema, raw, { abortPipeEarly: true });
  if (result.success) return result.output;
  const sent = (typeof raw === 'string' ? raw : JSON.stringify(raw)).slice(0, QUOTED_CHARACTERS);
  unread.push(`${label}: the motor sent “${sent}”, which ${result.issues[0].message}.`);
  return null;
}

type Name = keyof typeof KEYS;

/** A message whose every value has a key in the profile. */
export type Keyed<T> = { [Each in keyof T]: Each extends Name ? unknown : never };

const keyOf = (name: string) => KEYS[name as Name];

/** A value that cannot be read spoils no other. */
export function readFields<T extends Keyed<T>>(json: Json, fields: Fields<T>, unread: string[]): T {
  const values: Json = {};
  for (const [name, field] of Object.entries<Field<unknown>>(fields)) {
    if (!field.isOptional || keyOf(name) in json) values[name] = readValue(json[keyOf(name)], field, unread);
  }
  return values as T;
}

export const hasAnyField = <T>(json: Json, fields: Fields<T>) =>
  Object.keys(fields).some((name) => keyOf(name) in json);

/** The same values under the firmware's keys. */
export const withWireKeys = (values: Partial<Record<Name, unknown>>): Json =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [keyOf(name), value]));
