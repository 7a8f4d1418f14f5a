import { LinkError, type Problem } from './port';

/** The fields of react-native-ble-plx's BleError that say what went wrong. */
interface NativeFailure {
  errorCode?: number;
  attErrorCode?: number | null;
  iosErrorCode?: number | null;
  androidErrorCode?: number | null;
}

const BY_ERROR_CODE: Partial<Record<number, Problem>> = {
  // The system's own time limit.
  3: 'stuck',
  100: 'unsupported',
  101: 'denied',
  102: 'radioOff',
  103: 'radioOff',
  104: 'radioOff',
  201: 'dropped',
  205: 'dropped',
  600: 'throttled',
  601: 'locationOff',
};

/** Write, read and subscribe. Android also puts disconnect reasons in attErrorCode, so only these count. */
const CHARACTERISTIC_FAILURES = [401, 402, 403];
/** Insufficient authentication, authorisation, key size and encryption. */
const ATT_SECURITY_ERRORS = [5, 8, 12, 15];
const ANDROID_AUTH_FAILED = 137;
const ANDROID_CATCH_ALL = 133;
const IOS_PEER_FORGOT_PAIRING = 14;

export function toLinkError(error: unknown): LinkError {
  const { errorCode = 0, attErrorCode, iosErrorCode, androidErrorCode } = (error ?? {}) as NativeFailure;
  if (iosErrorCode === IOS_PEER_FORGOT_PAIRING) return new LinkError('pairingStale');

  const insecure = ATT_SECURITY_ERRORS.includes(attErrorCode ?? 0) || androidErrorCode === ANDROID_AUTH_FAILED;
  if (insecure && CHARACTERISTIC_FAILURES.includes(errorCode)) return new LinkError('pairingRefused');

  return new LinkError(BY_ERROR_CODE[errorCode] ?? 'failed', androidErrorCode === ANDROID_CATCH_ALL);
}
