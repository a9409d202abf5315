import { withoutLostLinks } from '@/domain/record/links';
import { loadDirectory } from '@/services/directory';

import { applyEdit } from './editing';
import { changed } from './openRecords';
import type { AppThunk } from './state';

/** Takes deleted clients, projects and vehicles out of the open records that still name them. */
export const dropLostLinks =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { workspace }) => {
    const directory = await loadDirectory(workspace);
    for (const open of Object.values(getState().openRecords)) {
      const record = withoutLostLinks(open.record, directory);
      if (record === open.record) continue;
      // An untouched record stays untouched, and so is never stored.
      if (open.record === open.blank) dispatch(changed({ id: record.id, record, blank: record }));
      else dispatch(applyEdit(record));
    }
  };
