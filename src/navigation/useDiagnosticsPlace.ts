import type { NavigationHelpers, ParamListBase } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { TabName } from '../constants/routes';

/**
 * With two panes, Diagnostics is beside the Dashboard and has no tab. Whoever is on that tab is sent to the panes, and
 * is brought back if the window narrows while they are still there.
 */
export function useDiagnosticsPlace(tab: TabName, hasTwoPanes: boolean, navigation: NavigationHelpers<ParamListBase>) {
  const wasSentAway = useRef(false);
  useEffect(() => {
    if (hasTwoPanes && tab === 'Diagnostics') {
      wasSentAway.current = true;
      navigation.navigate('Dashboard');
    } else if (!hasTwoPanes && wasSentAway.current) {
      wasSentAway.current = false;
      if (tab === 'Dashboard') navigation.navigate('Diagnostics');
    }
  }, [hasTwoPanes, navigation, tab]);
}
