/** Diagnostics and Config are built before their first visit, and do nothing that shows until then. */
import { screen } from '@testing-library/react-native';

import { forgetSpoken, launchConnected, openTab, reading, spoken, tap } from '../support/phoneApp';

const hidden = (testID) => screen.getByTestId(testID, { includeHiddenElements: true });

beforeEach(() => forgetSpoken());

test('Config is built ahead, out of reach of a screen reader', async () => {
  await launchConnected({ mtu: 185 });
  expect(hidden('lowBatteryPct-message')).toHaveTextContent(/5.*50/);
  expect(screen.queryByLabelText('Device name')).toBeNull();
});

test('a hidden reading stands still, and is right as soon as its tab is shown', async () => {
  await launchConnected({ mtu: 185 });
  await tap('Open', 14_000);
  expect(hidden('diagnostics-position')).toHaveTextContent(/^0\s%/);
  await tap(screen.getByLabelText('Diagnostics'), 0);
  expect(reading('diagnostics-position')).toHaveTextContent(/^100\s%/);
});

test('the verdict is spoken when Diagnostics is shown, and not over the Dashboard', async () => {
  await launchConnected({ mtu: 185 });
  await tap('Open', 14_000);
  const headline = hidden('verdict-headline').props.children;
  expect(spoken()).not.toContain(headline);
  await openTab('Diagnostics');
  expect(spoken()).toContain(headline);
});
