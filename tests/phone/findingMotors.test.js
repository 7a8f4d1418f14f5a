/** Scan and the Device list, over the real Bluetooth library. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { timeWithDay } from '../../src/motor/wording/timeOfDay';
import { isAndroid, native } from '../support/phone';
import { button, happen, launch, openTab, pass, spoken, tap, type } from '../support/phoneApp';

beforeEach(() => jest.clearAllMocks());

const text = (words) => screen.getByText(words);
const timesSpoken = (pattern) => spoken().filter((words) => pattern.test(words)).length;
const stored = async () => JSON.parse(await AsyncStorage.getItem('devices'));
const motorsOf = (radio) => radio.devices.filter((device) => device.controller);

/** Launches with the three simulated motors saved, under these nicknames. */
async function launchSaved(nicknames = ['Roof vent', 'Coop door', 'Skylight'], { before, ...options } = {}) {
  const world = await launch({
    ...options,
    async before(early) {
      const records = motorsOf(early.radio).map(({ id, name }, at) => ({
        id,
        advertisedName: name,
        nickname: nicknames[at],
      }));
      await AsyncStorage.setItem('devices', JSON.stringify(records));
      await before?.(early);
    },
  });
  await pass(750);
  return world;
}

/** The name of the row that a person sees first. The list reuses rows, so the tree's order says nothing. */
function topRow(prefix) {
  const cellOf = (node) => (node.props.index === undefined ? cellOf(node.parent) : node);
  const row = screen.getAllByTestId(new RegExp(`^${prefix}-`)).find((each) => cellOf(each).props.index === 0);
  return (row.props['aria-label'] ?? row.props.accessibilityLabel).split(',')[0];
}

describe('sorting', () => {
  test('Scan sorts nearest first when asked, also after its scan has ended, and never by itself', async () => {
    const { radio } = await launch();
    const [, door, skylight] = motorsOf(radio);
    skylight.rssi = -35;
    await tap('Add device', 3000);
    await tap('Sort nearest first', 2500);
    expect(topRow('nearby')).toBe('Skylight');
    expect(text('Nearest first')).toBeOnTheScreen();
    await pass(15_000);
    door.rssi = -20;
    await pass(1000);
    expect(topRow('nearby')).toBe('Skylight');
    await tap('Sort nearest first', 2500);
    expect(topRow('nearby')).toBe('Coop door');
  });

  test('a row can be chosen while the sort listens, and the order then stays', async () => {
    const { radio } = await launchSaved();
    motorsOf(radio)[2].rssi = -35;
    await tap('Sort nearest first');
    await tap(/^Coop door, In range/, 2500);
    expect(screen.getByTestId('device-name')).toHaveTextContent('Coop door');
    await tap('Back', 1000);
    expect(topRow('saved')).toBe('Roof vent');
  });

  test('a press that is held while the rows move opens no other motor', async () => {
    const { radio } = await launchSaved();
    motorsOf(radio)[2].rssi = -35;
    await tap('Sort nearest first');
    const [held, finger] = [button(/^Roof vent/), { nativeEvent: { pageX: 100, pageY: 1 } }];
    fireEvent(held, 'touchStart', finger);
    await pass(3000);
    expect(held).toHaveTextContent(/^Skylight/);
    await happen(() => fireEvent.press(held, finger), 1000);
    expect(radio.connectedDevices).toEqual([]);
  });

  test('the Device list listens before it sorts, takes no tap as the rows move, and stores no order', async () => {
    const { radio } = await launchSaved();
    expect(within(button(/^Skylight, In range/)).getByText(/^-\d+ dBm$/)).toBeOnTheScreen();
    motorsOf(radio)[2].rssi = -35;
    await tap('Sort nearest first');
    while (screen.queryByText('Listening')) await pass(100);
    await tap(/^Roof vent, In range/, 1000);
    expect(radio.connectedDevices).toEqual([]);
    expect(topRow('saved')).toBe('Skylight');
    expect((await stored()).map(({ nickname }) => nickname)).toEqual(['Roof vent', 'Coop door', 'Skylight']);
  });
});

test('a long wait for a motor that advertises rarely says so, and ends connected', async () => {
  const { radio, motor } = await launchSaved(undefined, { before: (early) => (early.motor.advertisingMs = 10_240) });
  let missed = 0;
  radio.air.missesAdvertisement = () => missed++ === 0;
  await tap(screen.getByTestId(`saved-${motor.id}`), 5000);
  expect(text(/^Still looking/)).toBeOnTheScreen();
  await pass(17_000);
  expect(button('Open')).toBeEnabled();
});

describe('names', () => {
  test('two motors of one name differ by their short id, in the list and in its dialogs', async () => {
    await launchSaved(['Vent', 'Vent', 'Skylight']);
    expect(text('Vent (2A11)')).toBeOnTheScreen();
    expect(text('Skylight')).toBeOnTheScreen();
    await tap('Options for Vent (2B18)');
    await tap('Forget');
    expect(text('Forget Vent (2B18)?')).toBeOnTheScreen();
    await tap('Forget');
    expect(text('Vent')).toBeOnTheScreen();
  });

  test.each([
    ['Roof vent\0\0\0', 'Roof vent'],
    ['\0', 'Motor 2A11'],
  ])('a motor that advertises %j is listed as %s, and no padding is stored', async (advertised, shown) => {
    await launch({
      before: ({ motor }) => {
        Object.defineProperty(motor, 'name', { value: advertised });
        native.cachedNames[motor.id] = advertised;
      },
    });
    await tap('Add device', 1000);
    await tap(new RegExp(`^${shown}, ID ending 2A11`), 3000);
    expect(await stored()).toHaveLength(1);
    expect(await AsyncStorage.getItem('devices')).not.toContain('\\u0000');
  });
});

describe('obstacles', () => {
  test('with a saved motor gone out of range, Scan ends on none and gives advice', async () => {
    const { radio } = await launchSaved();
    motorsOf(radio).forEach((motor) => (motor.inRange = false));
    await tap('Add device', 15_500);
    expect(text('Motors nearby: 0')).toBeOnTheScreen();
    expect(screen.queryAllByTestId(/^nearby-/)).toEqual([]);
    expect(text(/within about 10 m/)).toBeOnTheScreen();
    expect(timesSpoken(/No motors found/)).toBe(1);
  });

  test('the Device list says that Bluetooth is off, until it is on again', async () => {
    const { radio } = await launchSaved();
    await happen(() => radio.setState('off'));
    expect(text('Bluetooth is off')).toBeOnTheScreen();
    expect(timesSpoken(/Bluetooth is off/)).toBe(1);
    expect(button('Sort nearest first')).toBeDisabled();
    await happen(() => radio.setState('on'), 1000);
    expect(screen.queryByText('Bluetooth is off')).toBeNull();
    expect(button(/^Roof vent, In range/)).toBeOnTheScreen();
  });

  test.each([
    ['off', /Bluetooth is off/],
    ['unauthorized', /Permission/],
    ['unsupported', /No Bluetooth LE/],
    ['starting', /still starting/],
  ])('Scan speaks once of Bluetooth that is %s', async (state, words) => {
    const { radio } = await launchSaved();
    await tap('Add device', 750);
    await happen(() => radio.setState(state), 3000);
    expect(timesSpoken(words)).toBe(1);
  });

  test('a storage read that hangs leaves Add device, and then offers to try again', async () => {
    await launch({ before: () => AsyncStorage.getItem.mockReturnValueOnce(new Promise(() => {})) });
    expect(button('Add device')).toBeOnTheScreen();
    await pass(5000);
    await tap('Try again');
    expect(text('No devices yet. Add a motor nearby.')).toBeOnTheScreen();
  });
});

if (isAndroid) {
  describe('Android permissions', () => {
    test('a dismissed dialog offers to try again, and settings too', async () => {
      const { permissions } = await launch({ phone: { granted: false, answer: 'never_ask_again' } });
      await tap('Add device');
      await tap('Open settings');
      expect(Linking.openSettings).toHaveBeenCalled();
      permissions.answer = 'granted';
      await tap('Try again', 1000);
      expect(text('Motors nearby: 3')).toBeOnTheScreen();
    });

    test('the Device list says that permission is missing, and asks only when told to', async () => {
      const { permissions } = await launchSaved(undefined, { phone: { granted: false } });
      expect(permissions.asked).toEqual([]);
      await tap('Try again', 1000);
      expect(button(/^Roof vent, In range/)).toBeOnTheScreen();
    });

    test('Location being off is spoken once, however often the scan is retried', async () => {
      await launch({ phone: { granted: false, androidVersion: 30 }, before: () => (native.locationOn = false) });
      await tap('Add device');
      expect(timesSpoken(/asks for Location first/)).toBe(1);
      await tap('Continue', 20_000);
      expect(timesSpoken(/Location is off/)).toBe(1);
      await happen(() => (native.locationOn = true), 9000);
      expect(screen.queryByText('Location is off')).toBeNull();
      expect(text('Motors nearby: 3')).toBeOnTheScreen();
    });
  });
}

test.each([
  ['2027-01-06T23:59', '09:40'],
  ['2027-01-07T00:01', 'yesterday at 09:40'],
  ['2027-01-08T09:40', '6 Jan at 09:40'],
  ['2028-01-06T09:40', '6 Jan 2027 at 09:40'],
])('at %s, 09:40 on 6 January 2027 reads "%s"', (now, words) => {
  expect(timeWithDay(Date.parse('2027-01-06T09:40'), Date.parse(now))).toBe(words);
});

test('a motor that advertises no name takes the one in its Config, and a rename shows once it is read back', async () => {
  const { motor } = await launch({ before: (world) => Object.defineProperty(world.motor, 'name', { value: null }) });
  await tap('Add device', 1000);
  await tap(/^Motor 2A11/, 3000);
  expect(screen.getByTestId('device-name')).toHaveTextContent('Roof vent');
  await openTab('Config');
  await type('Device name', 'Ridge');
  await tap(/^Save/, 2000);
  expect(screen.getByTestId('device-name')).toHaveTextContent('Ridge');
  await tap('Back', 6000);
  expect(screen.getByTestId(`saved-${motor.id}`)).toHaveTextContent(/^RidgeIn range/);
});
