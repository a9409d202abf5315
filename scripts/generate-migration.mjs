// npm run db:generate -- <version>: writes that version's SQL anew, from the schema and the version before.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { fail, run } from './lib/shell.mjs';

const FOLDER = 'src/db/migrations';
const JOURNAL = `${FOLDER}/meta/_journal.json`;
const LAST_RELEASED = 1;

const version = Number(process.argv[2]);
if (!(version > LAST_RELEASED)) fail(`Name a version above ${LAST_RELEASED}, which is released.`);

const journal = JSON.parse(readFileSync(JOURNAL, 'utf8'));
for (const { tag } of journal.entries.splice(version - 1)) {
  rmSync(`${FOLDER}/${tag}.sql`);
  rmSync(`${FOLDER}/meta/${tag.slice(0, 4)}_snapshot.json`);
}
writeFileSync(JOURNAL, JSON.stringify(journal, null, 2));
run('npx', ['drizzle-kit', 'generate', '--name', `version_${version}`]);
