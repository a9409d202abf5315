import type { Wording } from '@/domain/exports/context';
import { paperFor } from '@/domain/exports/pdf/paper';
import type { ExportRequest } from '@/domain/exports/request';
import { Refusal } from '@/domain/refusal';
import { printer } from '@/platform/printing/printer';
import { outbox } from '@/platform/sharing/outbox';
import type { OutgoingFile } from '@/platform/sharing/outboxContract';

import type { Workspace } from '../workspace';
import { writeCsv } from './csv';
import { composeHtml } from './pdf';
import { readPlan, type Step } from './plan';

export interface ExportWatch {
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

function stepper({ onProgress, signal }: ExportWatch): Step {
  return async (done, total) => {
    onProgress?.(done / total);
    // The screen gets a turn, to show progress and to take a tap on Cancel.
    await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) throw new Refusal('cancelled');
  };
}

/** Makes the file and leaves it in the outbox. After a failure or cancellation nothing is left. */
export async function makeExport(
  workspace: Workspace,
  request: ExportRequest,
  wording: Wording,
  watch: ExportWatch = {},
): Promise<OutgoingFile> {
  const plan = await workspace.db.read((sql) => readPlan(sql, request, wording));
  const name = `${plan.stem}.${request.fileFormat}`;
  const step = stepper(watch);
  if (request.fileFormat === 'csv') {
    const label = { name, mime: 'text/csv' };
    return outbox.write(label, (append) => writeCsv(workspace, plan, append, step));
  }
  const paper = paperFor(wording.format.region);
  const { html, foot } = await composeHtml(workspace, plan, paper, step);
  return printer.toPdf(html, paper, name, foot);
}
