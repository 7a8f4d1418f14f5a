import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { Diagnostics } from '../components/Diagnostics';
import type { TabRoutes } from '../constants/routes';
import { useLayout } from '../hooks/useWidth';

type Props = BottomTabScreenProps<TabRoutes, 'Diagnostics'>;

/** Sends whoever is on this tab to the two panes while those are shown, and brings them back afterwards. */
function FollowLayout({ navigation, hasTwoPanes }: Pick<Props, 'navigation'> & { hasTwoPanes: boolean }) {
  const isFocused = useIsFocused();
  const wasSentAway = useRef(false);
  useEffect(() => {
    if (hasTwoPanes && isFocused) {
      wasSentAway.current = true;
      navigation.navigate('Dashboard');
    } else if (!hasTwoPanes && wasSentAway.current) {
      wasSentAway.current = false;
      const { routeNames, index } = navigation.getState();
      if (routeNames[index] === 'Dashboard') navigation.navigate('Diagnostics');
    }
  }, [hasTwoPanes, isFocused, navigation]);
  return null;
}

/** A tab of its own on a phone. On a tablet it is beside the Dashboard. */
export function DiagnosticsScreen({ navigation }: Props) {
  const hasTwoPanes = useLayout() === 'twoPanes';
  return (
    <>
      <FollowLayout navigation={navigation} hasTwoPanes={hasTwoPanes} />
      {!hasTwoPanes && <Diagnostics />}
    </>
  );
}
