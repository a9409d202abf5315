import { useEffect, useState } from 'react';

import { launch, type Obstacle } from '@/store/launch';
import type { AppStore } from '@/store/state';

import { requiredContext } from './requiredContext';

type Relaunch = (launcher?: () => Promise<AppStore | Obstacle>) => Promise<void>;

interface Launched {
  /** Null while the data is first being opened. */
  result: AppStore | Obstacle | null;
  /** Goes up with each relaunch. */
  count: number;
}

export const [RelaunchContext, useRelaunch] = requiredContext<Relaunch>('Relaunching');

export function useLaunch(): Launched & { relaunch: Relaunch } {
  const [launched, setLaunched] = useState<Launched>({ result: null, count: 0 });
  useEffect(() => {
    void launch().then((result) => setLaunched({ result, count: 0 }));
  }, []);
  const relaunch: Relaunch = async (launcher = launch) => {
    const result = await launcher();
    setLaunched(({ count }) => ({ result, count: count + 1 }));
  };
  return { ...launched, relaunch };
}
