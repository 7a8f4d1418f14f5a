import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { button, happen, launchConnected, openTab, pass, reading, spoken, tap } from '../support/phoneApp';

const HOUR_MS = 3_600_000;

const drift = (controller, byMs) =>
  happen(() => (controller.time = { ...controller.time, epochMs: controller.time.epochMs + byMs }));

describe('Share report', () => {
  let sheet;
  beforeEach(async () => {
    sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await launchConnected({ mtu: 185 });
    await openTab('Diagnostics');
  });
  afterEach(() => sheet.mockRestore());

  test("hands plain text to the system's sheet, with the Link log only when asked", async () => {
    await tap('Share report');
    await tap('Show link details');
    await tap('Share with Link log');

    const [[plain, options], [withLog]] = sheet.mock.calls;
    expect(plain).toEqual({ title: 'Motor report: Roof vent', message: expect.stringContaining('Travel time: 12 s') });
    expect(options.subject).toBe('Motor report: Roof vent');
    expect(plain.message).not.toContain('LINK LOG');
    expect(withLog.message).toMatch(/LINK LOG.*received config/s);
  });

  test('waits for the motor to rest, because the sheet would cover Stop', async () => {
    await tap('Open', 1000);
    expect(button('Share report')).toBeDisabled();
    await tap('Stop', 500);
    expect(button('Share report')).toBeEnabled();
  });

  test('works again after a sheet that never answered', async () => {
    sheet.mockReturnValueOnce(new Promise(() => {}));
    await tap('Share report', 1000);
    await tap('Share report');
    expect(sheet).toHaveBeenCalledTimes(2);
  });

  test('says so when the sheet fails, and can be tried again', async () => {
    sheet.mockRejectedValueOnce(new Error('No activity'));
    await tap('Share report');
    expect(screen.getByText('Report not shared')).toBeOnTheScreen();
    await tap('Share report');
    expect(sheet).toHaveBeenCalledTimes(2);
  });
});

test("Open and Close follow the Dashboard's rules, and Stop stays enabled", async () => {
  const { controller } = await launchConnected({ mtu: 185 });
  await openTab('Diagnostics');
  await happen(() => controller.changeWorld({ batteryPct: 8 }), 500);
  expect(button('Open')).toBeDisabled();
  expect(button('Close')).toBeDisabled();
  expect(button('Stop')).toBeEnabled();
  expect(reading('diagnostics-disabled-reason')).toHaveTextContent(/Battery 8 %/);
});

test('a fault that only a run can show says to run it again, aloud too', async () => {
  const { controller } = await launchConnected({ mtu: 185 });
  await openTab('Diagnostics');
  await happen(() => controller.raiseFault(12), 500);
  await tap('Acknowledge', 1500);
  expect(reading('recheck-12')).toHaveTextContent(/run it again to check/);
  expect(spoken()).toContainEqual(expect.stringContaining('run it again to check'));
});

test('a fault whose code cannot be read is listed, with nothing to acknowledge', async () => {
  const rewrite = (json, channel) => (channel === 'faults' ? '{"faults":[{"code":"E?","acknowledged":false}]}' : json);
  await launchConnected({ mtu: 185, before: ({ motor }) => (motor.quirks.rewrite = rewrite) });
  await openTab('Diagnostics');
  expect(screen.getByText('Active faults: 1')).toBeOnTheScreen();
  expect(reading('fault-unreadable')).toHaveTextContent(/unreadable code/);
  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

describe("the motor's clock", () => {
  test('is read when Config is shown and while it stays shown, and Sync gives a word that goes once untrue', async () => {
    const { controller } = await launchConnected({ mtu: 185 });
    await drift(controller, -5.5 * HOUR_MS);
    await openTab('Config');
    await pass(500);
    expect(reading('clock-trouble')).toHaveTextContent(/5 h 30 min behind/);

    await tap('Sync clock to phone', 1000);
    expect(screen.queryByTestId('clock-trouble')).toBeNull();
    expect(reading('clock-result')).toHaveTextContent(/Synced/);

    await drift(controller, HOUR_MS);
    await pass(11_000);
    expect(reading('clock-trouble')).toHaveTextContent(/1 h ahead/);
    expect(screen.queryByTestId('clock-result')).toBeNull();
  });

  test("is compared with the phone's local time when it gives no offset, and says so", async () => {
    const withoutOffset = (json) => json.replace(/(T\d\d:\d\d:\d\d)[+-]\d\d:\d\d/, '$1');
    await launchConnected({ mtu: 185, before: ({ motor }) => (motor.quirks.rewrite = withoutOffset) });
    await openTab('Config');
    await pass(500);
    expect(screen.getByText(/gives no UTC offset/)).toBeOnTheScreen();
    expect(reading('motor-time')).toHaveTextContent(/^\d\d:\d\d:\d\d$/);
    expect(screen.queryByTestId('clock-trouble')).toBeNull();
  });

  test('is not called synced when the motor says ok and keeps another time', async () => {
    const { motor } = await launchConnected({ mtu: 185 });
    await openTab('Config');
    motor.quirks.adjust = (message) => ({ ...message, deviceClock: '2027-01-06T09:00:00+00:00' });
    await tap('Sync clock to phone', 10_000);
    expect(reading('clock-result')).toHaveTextContent(/did not take/);
  });

  test('still shows when the motor will not have it set', async () => {
    const { controller, motor } = await launchConnected({ mtu: 185 });
    await drift(controller, HOUR_MS);
    await openTab('Config');
    motor.quirks.refuseWith = 'UNSUPPORTED';
    await tap('Sync clock to phone', 4000);
    expect(screen.queryByRole('button', { name: 'Sync clock to phone' })).toBeNull();
    expect(screen.getByText(/cannot be set from the app/)).toBeOnTheScreen();
    expect(reading('clock-trouble')).toHaveTextContent(/1 h ahead/);
  });
});
