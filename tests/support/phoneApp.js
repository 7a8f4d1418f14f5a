import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Dimensions } from 'react-native';

import App from '../../App';
import { createSystemClock } from '../../src/services/clock';
import { createSite } from '../../src/simulator/site';
import { isAndroid, resetPhone } from './phone';

export const PHONE = { width: 390, height: 844 };
export const PHONE_ON_ITS_SIDE = { width: 844, height: 390 };
export const TABLET = { width: 1024, height: 768 };

/** Time passes in short steps, so that React renders in between as it would on a phone. */
export async function pass(ms) {
  for (let left = ms; left > 0; left -= 50) await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 50)));
}

/** Something happens to the world, and a moment passes. */
export async function happen(change, thenMs = 250) {
  await act(async () => void change());
  await pass(thenMs);
}

export const button = (name) => screen.getByRole('button', { name });
export const reading = (testID) => screen.getByTestId(testID);

export const spoken = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
export const forgetSpoken = () => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

const find = (target) => (typeof target === 'string' || target instanceof RegExp ? button(target) : target);
let fingerY = 0;

/** A tap that is meant: the finger has moved since the last one, so the app never takes it for half a double tap. */
export function tap(target, thenMs) {
  fingerY += 100;
  return tapInSamePlace(target, thenMs);
}

/** A tap where the last one was, on whatever is there now. */
export function tapInSamePlace(target, thenMs) {
  return happen(() => fireEvent.press(find(target), { nativeEvent: { pageX: 100, pageY: fingerY } }), thenMs);
}

export const openTab = (name) => tap(screen.getByLabelText(name), 500);

/** Android's back button, or the swipe of iOS on a screen that has asked to be told of it. */
export function systemBack() {
  return happen(() => {
    if (isAndroid) return DeviceEventEmitter.emit('hardwareBackPress');
    const [guarded] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    guarded.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
  });
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(10);
}

export function resize(size) {
  const window = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
}

/** Renders App.tsx on a fresh install, with simulated motors under the real Bluetooth library. */
export async function launch({ size = PHONE, mtu = 23, phone, before = () => {} } = {}) {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00Z') });
  await AsyncStorage.clear();
  const clock = createSystemClock();
  const site = createSite(clock, { mtu });
  const permissions = resetPhone(site.radio, clock, phone);
  const [motor] = site.motors;
  const heard = [];
  motor.heard.on(({ message }) => heard.push(message));
  const world = { radio: site.radio, motor, controller: motor.controller, heard, permissions };
  await before(world);
  resize(size);
  render(<App />);
  await pass(250);
  return world;
}

export async function launchConnected(options) {
  const world = await launch(options);
  await tap('Add device', 750);
  await tap(/^Roof vent/, 1500);
  return world;
}
