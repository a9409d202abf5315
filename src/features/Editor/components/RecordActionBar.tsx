import type { PropsWithChildren, ReactElement } from 'react';

import { ActionBar } from '@/components/molecules/ActionBar';
import { DoubleTapGuard } from '@/components/molecules/DoubleTapGuard';

/** Finalize, Correct and Save take each other's place, so a double tap must not reach the next. */
export function RecordActionBar({ children }: PropsWithChildren): ReactElement {
  return (
    <DoubleTapGuard>
      <ActionBar>{children}</ActionBar>
    </DoubleTapGuard>
  );
}
