import { SafeAreaView } from 'react-native-safe-area-context';

import { page } from '../components/common/page';
import { Scan } from '../components/Scan';
import { useOpenMotor } from '../hooks/useOpenMotor';

export function NearbyScreen() {
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={page.white}>
      <Scan onChoose={useOpenMotor()} />
    </SafeAreaView>
  );
}
