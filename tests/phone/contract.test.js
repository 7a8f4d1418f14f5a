import { linkContract } from '../support/linkContract';
import { createPhoneRig, native } from '../support/phone';

afterEach(() => expect(native.misuses).toEqual([]));

describe('the link over react-native-ble-plx', () => linkContract(createPhoneRig));
