import type { Wording } from '@/domain/exports/context';
import type { ExportRequest } from '@/domain/exports/request';
import { Refusal } from '@/domain/refusal';
import type { OutgoingFile } from '@/platform/sharing/outboxContract';
import { type ExportWatch, makeExport } from '@/services/exports/makeExport';

import type { AppThunk } from './state';

export const exportFile =
  (request: ExportRequest, wording: Wording, watch: ExportWatch): AppThunk<Promise<OutgoingFile>> =>
  async (_dispatch, getState, { workspace, drafts }) => {
    // Documents are made of what is stored, so nothing that was typed may still be on its way.
    for (const id of Object.keys(getState().openRecords)) {
      const failure = await drafts.flush(id);
      if (failure) throw new Refusal(failure.code, failure.params);
    }
    return makeExport(workspace, request, wording, watch);
  };
