import { shallowEqual } from 'react-redux';

import { noting } from '@/services/errorLog';
import { keepUnfinished, loadUnfinished } from '@/services/records/unfinished';
import type { Workspace } from '@/services/workspace';

import { dropLostLinks } from './lostLinks';
import { changed, isBeingCorrected, type OpenCorrection, opened } from './openRecords';
import { type AppStore, readTools } from './state';

/** Reopens the corrections that were under way when the app ended, and keeps those to come. */
export async function resumeCorrections(store: AppStore, workspace: Workspace): Promise<void> {
  // The records themselves are whole without them, so a failure must not stop the launch.
  const kept = await loadUnfinished(workspace).catch(noting('launch'));
  for (const { record, uncorrected } of kept ?? []) {
    store.dispatch(opened({ record, blank: null }));
    store.dispatch(changed({ id: record.id, uncorrected }));
  }
  if (kept?.length) await store.dispatch(dropLostLinks()).catch(noting('launch'));

  const underWay = (): OpenCorrection[] =>
    Object.values(store.getState().openRecords).filter(isBeingCorrected);
  let wanted = underWay();
  const { corrections: file } = store.dispatch(readTools);
  store.subscribe(() => {
    const latest = underWay();
    if (shallowEqual(latest, wanted)) return;
    wanted = latest;
    file.written = file.written.then(async () => {
      if (latest !== wanted) return;
      const corrections = latest.map(({ record, uncorrected }) => ({ record, uncorrected }));
      // The form says "not saved yet" throughout, and saving it reports a full disk.
      await keepUnfinished(workspace, corrections).catch(noting('saving'));
    });
  });
}
