import { PRIVATE_CLIENT_ID } from '@/domain/directory';

import { backupOf, restore, stage } from '../../../test/backups';
import { aSegment } from '../../../test/builders';
import { addFinal, addVehicle, freshWorkspace } from '../../../test/workspace';
import { lockMonth } from '../logbook/locking';
import { correctRecord } from '../records/commands';
import { keepUnfinished, loadUnfinished } from '../records/unfinished';

it('names the locks and corrections that a restore loses, and clears an unsaved correction', async () => {
  const workspace = await freshWorkspace({ proActive: true });
  const vehicleId = await addVehicle(workspace, { name: 'Van', mode: 'strict', startOdo: 0 });
  const job = () => addFinal(workspace, { clientId: PRIVATE_CLIENT_ID, segments: [aSegment()] });
  const [record, untouched] = [await job(), await job()];
  await correctRecord(workspace, { ...record, orderRef: '1' }, 'Kept');
  await lockMonth(workspace, { vehicleId, month: '2026-01' });
  const bytes = await backupOf(workspace);
  await correctRecord(workspace, { ...record, orderRef: '2' }, 'Lost');
  await lockMonth(workspace, { vehicleId, month: '2026-02' });
  await keepUnfinished(workspace, [
    { uncorrected: untouched, record: { ...untouched, orderRef: '3' } },
  ]);

  const staged = await stage(workspace, bytes);
  expect(staged.lost).toMatchObject({
    locks: [{ vehicle: 'Van', month: '2026-02' }],
    corrections: [{ reportNumber: '2026-001', reason: 'Lost' }],
  });
  await staged.discard();
  expect(await loadUnfinished(workspace)).toHaveLength(1);
  expect(await loadUnfinished(await restore(workspace, bytes))).toEqual([]);
});
