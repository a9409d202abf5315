import { useCallback, useEffect, useState } from 'react';

import { firstLaunch, type Obstacle } from '@/store/launch';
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

/** A migration that is over by then shows no screen of its own. */
const UNNOTICED_MS = 400;

interface Launch extends Launched {
  /** How far a long migration has come, from 0 to 1. Null when there is none. */
  upgraded: number | null;
  relaunch: Relaunch;
}

function watchedLaunch(show: (share: number) => void): Promise<AppStore | Obstacle> {
  let begun: number | undefined;
  return firstLaunch((share) => {
    begun ??= performance.now();
    if (performance.now() - begun > UNNOTICED_MS) show(share);
  });
}

export function useLaunch(): Launch {
  const [launched, setLaunched] = useState<Launched>({ result: null, count: 0 });
  const [upgraded, setUpgraded] = useState<number | null>(null);
  const relaunch = useCallback<Relaunch>(
    (launcher = () => watchedLaunch(setUpgraded)) =>
      launcher().then((result) => {
        setUpgraded(null);
        setLaunched(({ count }) => ({ result, count: count + 1 }));
      }),
    [],
  );
  useEffect(() => void relaunch(), [relaunch]);
  return { ...launched, upgraded, relaunch };
}
