import { useEffect, useState } from 'react';

import type { AppStore } from '@/store/createStore';
import { launch, type Obstacle } from '@/store/launch';

export type Launcher = () => Promise<AppStore | Obstacle>;

interface Launch {
  /** Null while the data is being opened. */
  result: AppStore | Obstacle | null;
  relaunch: (launcher?: Launcher) => Promise<void>;
}

export function useLaunch(): Launch {
  const [result, setResult] = useState<Launch['result']>(null);
  useEffect(() => {
    void launch().then(setResult);
  }, []);
  return { result, relaunch: async (launcher = launch) => setResult(await launcher()) };
}
