import { useEffect } from 'react';

import { device } from './deviceState';

export function useKeepAwake() {
  useEffect(() => {
    device.wakeLocks += 1;
    return () => void (device.wakeLocks -= 1);
  }, []);
}
