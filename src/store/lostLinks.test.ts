import { waitFor } from '@testing-library/react-native';

import type { DirectoryKind } from '@/domain/directory';
import { deleteEntry } from '@/services/directory';
import { hasRecords } from '@/services/records/lists';
import { loadRecord } from '@/services/records/read';
import { loadUnfinished } from '@/services/records/unfinished';

import {
  addClient,
  addDraft,
  addFinal,
  addProject,
  addVehicle,
  aRecord,
  aSegment,
  freshWorkspace,
} from '../../test/workspace';
import { createAppStore } from './createStore';
import { applyEdit, currentRecord, ensureSaved, holdRecord } from './editing';
import { dropLostLinks } from './lostLinks';
import { opened } from './openRecords';
import { beginCorrection, removeRecord, restoreDraft, saveCorrection } from './recordCommands';
import { resumeCorrections } from './unfinishedCorrections';

const CASES = (['client', 'project', 'vehicle'] as const).flatMap((kind) =>
  ['at once', 'after a restart'].map((when): [DirectoryKind, string] => [kind, when]),
);

it.each(CASES)('a correction lets go of a deleted %s, %s', async (kind, when) => {
  const workspace = await freshWorkspace();
  const final = await addFinal(workspace, {
    type: 'trip',
    clientId: await addClient(workspace),
    segments: [aSegment()],
  });
  const client = await addClient(workspace, 'Unused');
  const unused = {
    client,
    project: await addProject(workspace, client),
    vehicle: await addVehicle(workspace),
  };
  const launch = async () => {
    const launched = createAppStore(workspace);
    await resumeCorrections(launched, workspace);
    return launched;
  };
  let store = await launch();
  await store.dispatch(holdRecord(final.id));
  store.dispatch(beginCorrection(final.id));
  const segments = [{ ...final.segments[0], vehicleId: unused.vehicle }];
  store.dispatch(applyEdit({ ...final, clientId: client, projectId: unused.project, segments }));
  await waitFor(async () => expect(await loadUnfinished(workspace)).toHaveLength(1), {
    timeout: 20_000,
  });

  await deleteEntry(workspace, { kind, id: unused[kind] });
  if (when === 'at once') await store.dispatch(dropLostLinks());
  else store = await launch();

  const corrected = store.dispatch(currentRecord(final.id));
  const problems = await store.dispatch(saveCorrection(corrected, 'Wrong job'));
  expect({ problems, record: await loadRecord(workspace, final.id) }).toMatchObject(
    {
      client: { problems: [{ code: 'clientMissing' }], record: final },
      project: { problems: [], record: { clientId: client, projectId: null } },
      vehicle: { problems: [], record: { segments: [{ vehicleId: null }] } },
    }[kind],
  );
});

it('a new draft whose client was deleted is stored with its first change, and no sooner', async () => {
  const workspace = await freshWorkspace();
  const store = createAppStore(workspace);
  const clientId = await addClient(workspace);
  const blank = aRecord({ clientId });
  store.dispatch((_dispatch, _getState, { drafts }) => drafts.track(blank.id, null));
  store.dispatch(opened({ record: blank, blank }));
  await deleteEntry(workspace, { kind: 'client', id: clientId });
  await store.dispatch(dropLostLinks());
  await store.dispatch(ensureSaved(blank.id));
  expect(await hasRecords(workspace)).toBe(false);

  store.dispatch(applyEdit({ ...store.dispatch(currentRecord(blank.id)), workText: 'Boiler' }));
  await store.dispatch(ensureSaved(blank.id));
  expect(await loadRecord(workspace, blank.id)).toMatchObject({
    clientId: null,
    workText: 'Boiler',
  });
});

it('Undo brings back a draft whose client was deleted after it', async () => {
  const workspace = await freshWorkspace();
  const store = createAppStore(workspace);
  const clientId = await addClient(workspace);
  const draft = await addDraft(workspace, { clientId, workText: 'Boiler' });
  await store.dispatch(holdRecord(draft.id));
  await store.dispatch(removeRecord(draft));
  await deleteEntry(workspace, { kind: 'client', id: clientId });
  await store.dispatch(restoreDraft(draft));
  expect(await loadRecord(workspace, draft.id)).toEqual({ ...draft, clientId: null });
});
