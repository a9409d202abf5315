import type { JobRecord } from '@/domain/record/types';
import type { Failure } from '@/domain/refusal';
import { saveDraft } from '@/services/records/commands';
import type { Workspace } from '@/services/workspace';

import { noteFailure } from './errorLog';

const RETRY_MS = 2_000;

interface Draft {
  /** What the database holds: null until the first write. */
  saved: JobRecord | null;
  latest: JobRecord | null;
  writing: Promise<Failure | null> | null;
  isUnlisted?: boolean;
  retry?: ReturnType<typeof setTimeout>;
}

/** Saves every change at once. Changes that arrive during a write are merged into the next. */
export class DraftQueue {
  private readonly drafts = new Map<string, Draft>();

  constructor(
    private readonly workspace: Workspace,
    private readonly onSettled: (id: string, failure: Failure | null) => void,
  ) {}

  track(id: string, saved: JobRecord | null): void {
    this.drafts.set(id, { saved, latest: saved, writing: null });
  }

  isStored(id: string): boolean {
    return !!this.drafts.get(id)?.saved;
  }

  /** Whether the draft was written since this was last asked. */
  takeUnlisted(id: string): boolean {
    const draft = this.drafts.get(id);
    if (!draft?.isUnlisted) return false;
    draft.isUnlisted = false;
    return true;
  }

  submit(record: JobRecord): void {
    const draft = this.drafts.get(record.id);
    if (!draft) return;
    draft.latest = record;
    void this.flush(record.id);
  }

  /** Resolves when the latest state is stored, or with the reason why it is not. */
  async flush(id: string): Promise<Failure | null> {
    const draft = this.drafts.get(id);
    if (!draft || (!draft.writing && draft.latest === draft.saved)) return null;
    draft.writing ??= this.write(id, draft);
    return draft.writing;
  }

  /** Stops saving a draft, once the write under way has ended. */
  async forget(id: string): Promise<void> {
    const draft = this.drafts.get(id);
    this.drafts.delete(id);
    await draft?.writing;
    clearTimeout(draft?.retry);
  }

  /** Resolves to the number of drafts whose latest state could not be stored. */
  async flushAll(): Promise<number> {
    const failures = await Promise.all([...this.drafts.keys()].map((id) => this.flush(id)));
    return failures.filter(Boolean).length;
  }

  async forgetAll(): Promise<void> {
    await Promise.all([...this.drafts.keys()].map((id) => this.forget(id)));
  }

  private async write(id: string, draft: Draft): Promise<Failure | null> {
    clearTimeout(draft.retry);
    let failure: Failure | null = null;
    while (!failure && draft.latest && draft.latest !== draft.saved) {
      const next = draft.latest;
      try {
        await saveDraft(this.workspace, draft.saved, next);
        draft.saved = next;
        draft.isUnlisted = true;
      } catch (error) {
        // A newer state may be free of the fault, so it gets its own try.
        if (draft.latest === next) failure = noteFailure('saving', error);
      }
    }
    draft.writing = null;
    // Only a full disk mends with time. After any other fault, the next change or Retry tries again.
    if (failure?.code === 'storageFull')
      draft.retry = setTimeout(() => void this.flush(id), RETRY_MS);
    this.onSettled(id, failure);
    return failure;
  }
}
