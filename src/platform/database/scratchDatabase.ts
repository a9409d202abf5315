import { File, Paths } from 'expo-file-system';

import { newId } from '../crypto/ids';
import { namingFullDisk } from '../storage/fullDisk';
import type { RunOnScratch } from './contract';
import { openNativeConnection, startCipher } from './nativeConnection';

/** In a file, since SQLCipher does not encrypt a database in memory. */
export const runOnScratch: RunOnScratch = async ({ file, giveKey, giveRounds, sql }) => {
  const scratch = new File(Paths.cache, `${newId()}.db`);
  try {
    await namingFullDisk(() => {
      scratch.create();
      if (file.length > 0) scratch.write(file);
    });
    const connection = await openNativeConnection(Paths.cache, scratch.name);
    const rows = await startCipher(connection, `${giveKey}; ${giveRounds}`)
      .then(() => connection.query(sql, []))
      .finally(() => connection.close());
    return { rows, file: await scratch.bytes() };
  } finally {
    if (scratch.exists) scratch.delete();
  }
};
