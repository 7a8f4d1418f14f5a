import type { Settings } from '../../motor/protocol/settings';
import type { SettingValue } from '../../motor/wording/controls';

export interface SavedField {
  key: keyof Settings;
  /**
   * saved: the motor reports the new value. adjusted: it reports a different new value. kept: it reports its old
   * one. unconfirmed: it has reported nothing since. unsupported: its firmware lacks the setting.
   */
  fate: 'saved' | 'adjusted' | 'kept' | 'unconfirmed' | 'unsupported';
  /** The last value that the motor reported. */
  reported: SettingValue;
}

export interface SaveResult {
  fields: SavedField[];
  /** What went wrong on the way, if that is known. */
  trouble: string | null;
}

/** Whether the motor has had the last word on this field, so that the edit to it is over. */
export const isSettled = ({ fate }: SavedField) => fate !== 'kept' && fate !== 'unconfirmed';
