// The scan that the route's scanId names. It stays in the inbox while the screen is mounted.
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { useCore } from '../contexts/CoreContext.js';

export function useScan() {
  const { inbox } = useCore();
  const { scanId } = useLocalSearchParams();
  const [scan] = useState(() => inbox.getScan(scanId));
  useEffect(() => scan && inbox.retainScan(scan), [inbox, scan]);
  return scan;
}
