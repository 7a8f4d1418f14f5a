import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../context/services';
import type { ScanKind } from '../services/scan/Scanner';

/** Scans while the screen is in front. */
export function useScan(kind: ScanKind, wanted = true): void {
  const { scanner } = useServices();
  useFocusEffect(useCallback(() => (wanted ? scanner.want(kind) : undefined), [scanner, kind, wanted]));
}
