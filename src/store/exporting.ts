import type { Wording } from '@/domain/exports/context';
import type { ExportRequest } from '@/domain/exports/request';
import type { OutgoingFile } from '@/platform/sharing/outboxContract';
import { type ExportWatch, makeExport } from '@/services/exports/makeExport';

import { ensureSaved } from './editing';
import type { AppThunk } from './state';

export const exportFile =
  (request: ExportRequest, wording: Wording, watch: ExportWatch): AppThunk<Promise<OutgoingFile>> =>
  async (dispatch, getState, { workspace }) => {
    // Documents are made of what is stored, so nothing that was typed may still be on its way.
    for (const id of Object.keys(getState().openRecords)) await dispatch(ensureSaved(id));
    return makeExport(workspace, request, wording, watch);
  };
