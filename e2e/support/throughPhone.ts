/** `throughPhone <file> <password>` restores a backup on real SQLCipher, and replaces it with that phone's own. */
import { copyFileSync, readFileSync } from 'node:fs';

import { inbox } from '@/platform/sharing/inbox';
import { createBackup } from '@/services/backup/create';
import { stageRestore } from '@/services/backup/restore';
import { openWorkspace } from '@/services/startup';
import type { Workspace } from '@/services/workspace';

import { chooseDocumentNext, freshDevice } from '../../test/device';

const [path, password] = process.argv.slice(2);
const unwatched = { onProgress() {}, signal: { aborted: false } };

async function main() {
  chooseDocumentNext(readFileSync(path));
  const staged = await stageRestore(null, (await inbox.pick())!, password, unwatched);
  await staged.switchOver(null);
  const workspace = (await openWorkspace()) as Workspace;
  const { file } = await createBackup(workspace, password, unwatched);
  copyFileSync(new URL(file.uri), path);
  await workspace.db.close();
}

void main().finally(freshDevice);
