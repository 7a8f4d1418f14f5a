import { KEYS, type Channel } from '../motor/profile';
import type { Json } from '../motor/protocol/wire/fields';

/** How one firmware differs from the plainest, whether it is within its rights or not. Each may be changed at any time. */
export interface Quirks {
  /** Status waits for the next tick of its rate, even for a change of state. */
  statusOnTick: boolean;
  /** Status is sent at least this often, also at rest. */
  heartbeatMs: number | null;
  /** Environment is sent this often, and not when it changes. */
  environmentEveryMs: number | null;
  /** Acts on a message at once, and replies this much later. */
  replyDelayMs: number;
  /** Says ok to a write of settings, and applies it this much later. */
  applyDelayMs: number;
  /** Says ok to an acknowledgement, and clears the fault this much later. */
  clearDelayMs: number;

  /** Every read gives the first 512 bytes of a value, and there is no way to read the rest. */
  cutsLongReads: boolean;
  /** A read of Config or Schedule gives back what was last written there, until a write has been applied. */
  readsBackLastWrite: boolean;
  newlineAfterShortMessages: boolean;
  /** Lays JSON out with line breaks and tabs, as cJSON_Print does. */
  prettyJson: boolean;

  /** Reports the current as negative while closing. */
  signedCurrent: boolean;
  /** Reports the position this far past either end once it is there. */
  overshootPct: number;
  /** Reports 100 for closed and 0 for open. */
  positionRunsBackwards: boolean;

  /** Acknowledges writes, but neither acts nor notifies. */
  silent: boolean;
  /** Does not act on Stop. */
  dropsStop: 'silently' | 'afterOk' | null;
  /** Answers every message with this error. */
  refuseWith: string | null;
  /** Refused as unsupported, though still reported. */
  refusesToWrite: string[];
  /** Changes a message before obeying it. */
  adjust: ((message: Json) => Json) | null;
  /** Changes the text of each message that it sends or is read for. */
  rewrite: ((json: string, channel: Channel) => string) | null;
}

export const NO_QUIRKS: Quirks = {
  statusOnTick: false,
  heartbeatMs: null,
  environmentEveryMs: null,
  replyDelayMs: 0,
  applyDelayMs: 0,
  clearDelayMs: 0,
  cutsLongReads: false,
  readsBackLastWrite: false,
  newlineAfterShortMessages: false,
  prettyJson: false,
  signedCurrent: false,
  overshootPct: 0,
  positionRunsBackwards: false,
  silent: false,
  dropsStop: null,
  refuseWith: null,
  refusesToWrite: [],
  adjust: null,
  rewrite: null,
};

/** A true Status, as this firmware's sensors give it. */
export function asSensed(status: Json, quirks: Quirks, isClosing: boolean): Json {
  const truePct = Number(status[KEYS.positionPct]);
  const currentMa = Number(status[KEYS.currentMa]);
  const overshootPct = truePct === 100 ? quirks.overshootPct : truePct === 0 ? -quirks.overshootPct : 0;
  const positionPct = truePct + overshootPct;
  return {
    ...status,
    [KEYS.positionPct]: quirks.positionRunsBackwards ? 100 - positionPct : positionPct,
    [KEYS.currentMa]: quirks.signedCurrent && isClosing ? -currentMa : currentMa,
  };
}

/** A message as this firmware writes it out. */
export function asText(message: unknown, quirks: Quirks, channel: Channel): string {
  const json = quirks.prettyJson
    ? JSON.stringify(message, null, '\t').replaceAll('": ', '":\t')
    : JSON.stringify(message);
  return quirks.rewrite?.(json, channel) ?? json;
}
