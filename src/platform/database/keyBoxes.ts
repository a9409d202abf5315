import { bytesToHex } from '@noble/hashes/utils.js';

import type { KeyBoxes, Passphrase, ScratchRequest } from './contract';
import { isWrongKey } from './keyedConnection';
import { runOnScratch } from './scratchDatabase';

/** As hex, so that no password is taken for SQL or for a raw key. */
function spelled({ bytes, rounds }: Passphrase): Pick<ScratchRequest, 'giveKey' | 'giveRounds'> {
  return {
    giveKey: `PRAGMA key = '${bytesToHex(bytes)}'`,
    giveRounds: `PRAGMA kdf_iter = ${rounds}`,
  };
}

export const keyBoxes: KeyBoxes = {
  async lock(key, passphrase): Promise<Uint8Array> {
    // A table would take a second page.
    const sql = `CREATE VIEW archive AS SELECT '${key}' AS key`;
    return (await runOnScratch({ file: new Uint8Array(), sql, ...spelled(passphrase) })).file;
  },

  async unlock(file, passphrase): Promise<string | null> {
    try {
      const { rows } = await runOnScratch({
        file,
        sql: 'SELECT key FROM archive',
        ...spelled(passphrase),
      });
      return String(rows[0]?.[0]);
    } catch (error) {
      if (isWrongKey(error)) return null;
      throw error;
    }
  },
};
