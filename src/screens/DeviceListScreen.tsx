import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { SafeAreaView } from 'react-native-safe-area-context';

import { page } from '../components/common/page';
import { DeviceList } from '../components/DeviceList';
import type { StackRoutes } from '../constants/routes';
import { useOpenMotor } from '../hooks/useOpenMotor';

export function DeviceListScreen({ navigation }: NativeStackScreenProps<StackRoutes, 'Devices'>) {
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={page.white}>
      <DeviceList onChoose={useOpenMotor()} onAdd={() => navigation.navigate('Scan')} />
    </SafeAreaView>
  );
}
