/** Diagnostics and Config are built at their first visit, and do nothing that shows while they are hidden. */
import { screen } from '@testing-library/react-native';

import { forgetSpoken, launchConnected, openTab, reading, spoken, tap } from '../support/phoneApp';

const hidden = (testID) => screen.queryByTestId(testID, { includeHiddenElements: true });

test('a hidden tab stands still and is silent, and catches up as soon as it is shown', async () => {
  await launchConnected({ mtu: 185 });
  expect(hidden('diagnostics-position')).toBeNull();
  await openTab('Diagnostics');
  await openTab('Dashboard');
  forgetSpoken();

  await tap('Open', 14_000);
  expect(hidden('diagnostics-position')).toHaveTextContent(/^0\s%/);
  const spokenOverDashboard = spoken();

  await tap(screen.getByLabelText('Diagnostics'), 0);
  expect(reading('diagnostics-position')).toHaveTextContent(/^100\s%/);
  const headline = reading('verdict-headline').props.children;
  expect(spokenOverDashboard).not.toContain(headline);
  expect(spoken()).toContain(headline);
});
