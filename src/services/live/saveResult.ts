import type { Settings } from '../../motor/protocol/settings';
import type { SettingValue } from '../../motor/wording/controls';

export interface SavedField {
  key: keyof Settings;
  fate:
    | 'saved' // The motor reports the new value.
    | 'accepted' // It has the write, and has not reported since. Some motors report only now and then.
    | 'adjusted' // It reports a different new value.
    | 'kept' // It reports its old value.
    | 'unconfirmed' // The write may not have reached it, and it has not reported since.
    | 'unsupported'; // Its firmware lacks the setting.
  /** The last value that the motor reported. */
  reported: SettingValue;
}

export interface SaveResult {
  fields: SavedField[];
  /** What went wrong on the way, if that is known. */
  trouble: string | null;
}

/** Whether the motor has had the last word on this field, so that the edit to it is over. */
export const isSettled = ({ fate }: SavedField) => fate === 'saved' || fate === 'adjusted' || fate === 'unsupported';
