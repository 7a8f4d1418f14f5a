import type { SettingsPage } from '../../hooks/useOpenSettings';
import type { Problem } from '../../services/radio/port';

interface Explanation {
  title: string;
  remedy: string;
  settings?: SettingsPage;
}

/** What each obstacle to scanning or connecting is called, and the way out of it. */
export const PROBLEMS: Record<Problem, Explanation> = {
  radioOff: { title: 'Bluetooth is off', remedy: 'Turn Bluetooth on to reach your motors.', settings: 'bluetooth' },
  unsupported: {
    title: 'No Bluetooth LE here',
    remedy: 'This device cannot talk to the motors. Use a phone or tablet that has Bluetooth LE.',
  },
  denied: {
    title: 'Permission is needed',
    remedy:
      'The app cannot find or reach a motor without it. Try again and allow it. If the phone does not ask, allow it in settings.',
    settings: 'app',
  },
  deniedForGood: {
    title: 'Permission is turned off',
    remedy: "In the phone's settings, allow this app Bluetooth.",
    settings: 'app',
  },
  locationOff: {
    title: 'Location is off',
    remedy: 'Android 11 and older scan for Bluetooth only while Location is on. The app never reads where you are.',
    settings: 'location',
  },
  throttled: { title: 'Scan delayed', remedy: 'Android limits how often an app may scan. It will start by itself.' },
  unreachable: {
    title: 'Motor not reachable',
    remedy: 'It may be out of range, without power, or connected to another phone.',
  },
  notAMotor: {
    title: 'Not a supported motor',
    remedy: 'Nothing was saved, and nothing was sent to it.',
  },
  staleServices: {
    title: 'The motor has changed',
    remedy:
      "After a firmware update the phone may remember the old one. Forget the motor in the phone's Bluetooth settings, or turn Bluetooth off and on there, then connect again.",
    settings: 'bluetooth',
  },
  pairingRefused: { title: 'Pairing was refused', remedy: "Try again, and accept the phone's pairing request." },
  pairingStale: {
    title: 'The motor has forgotten this phone',
    remedy: "Forget the motor in the phone's Bluetooth settings, then connect again.",
    settings: 'bluetooth',
  },
  pairingTimedOut: {
    title: 'The motor did not answer',
    remedy: 'Try again. If the phone asks to pair, accept within half a minute.',
  },
  pairingUnfinished: {
    title: 'Pairing did not finish',
    remedy: 'If the phone asked to pair, reconnect and accept. If it did not, the link dropped while being set up.',
  },
  dropped: { title: 'Connection lost', remedy: 'Move closer to the motor and reconnect.' },
  stuck: { title: 'Connection lost', remedy: 'The link stopped answering. Move closer and reconnect.' },
  failed: { title: 'Bluetooth failed', remedy: 'Try again. If it keeps failing, turn Bluetooth off and on.' },
};
