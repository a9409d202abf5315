import { databases } from '@/platform/database/databases';
import { files } from '@/platform/storage/files';

import { fillDisk } from './device';
import { device } from './fakes/deviceState';
import { freshWorkspace } from './workspace';

/** A new phone whose disk fills up at a chosen write: a statement, a commit or a file. */
export async function workspaceOnFillingDisk() {
  let writesLeft = Infinity;
  const countWrite = () => {
    writesLeft -= 1;
    if (writesLeft < 0) fillDisk(true);
  };

  jest.restoreAllMocks();
  const [open, write] = [databases.open, files.write];
  jest.spyOn(files, 'write').mockImplementation((path, bytes) => {
    countWrite();
    return write(path, bytes);
  });
  jest.spyOn(databases, 'open').mockImplementation(async (name, key) => {
    const connection = (await open(name, key))!;
    return {
      ...connection,
      query(sql, params) {
        if (!sql.startsWith('select')) countWrite();
        return connection.query(sql, params);
      },
      async execute(script) {
        if (script !== 'ROLLBACK') countWrite();
        // Pages reach the disk only now, and SQLite leaves the transaction open if they do not fit.
        if (script === 'COMMIT' && device.diskFull) throw new Error('database or disk is full');
        return connection.execute(script);
      },
    };
  });

  const fillAfter = (writes: number) => {
    fillDisk(false);
    writesLeft = writes;
  };
  return { workspace: await freshWorkspace(), fillAfter, makeRoom: () => fillAfter(Infinity) };
}
