import { MemoryVFS } from '@journeyapps/wa-sqlite/src/examples/MemoryVFS.js';

import type { RunOnScratch } from './contract';
import { AS_SQLCIPHER, openWasmConnection } from './wasmConnection';

/** The package's declarations describe an older form of this class. */
const MemoryStorage = MemoryVFS as unknown as {
  create(name: string, wasm: unknown): Promise<SQLiteVFS & { mapNameToFile: Map<string, object> }>;
};

export const runOnScratch: RunOnScratch = async ({ file, giveKey, giveRounds, sql }) => {
  const scratch = { pathname: '/scratch', size: file.length, data: new Uint8Array(file).buffer };
  const connection = await openWasmConnection('scratch', async (name, wasm) => {
    const storage = await MemoryStorage.create(name, wasm);
    storage.mapNameToFile.set(scratch.pathname, scratch);
    return storage;
  });
  const rows = await connection
    .execute(`${AS_SQLCIPHER}; ${giveRounds}; ${giveKey}`)
    .then(() => connection.query(sql, []))
    .finally(() => connection.close());
  return { rows, file: new Uint8Array(scratch.data.slice(0, scratch.size)) };
};
