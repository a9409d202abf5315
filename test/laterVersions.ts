/** Versions that might follow today's: each adds a column to every table, as drizzle-kit would. */
import { sql as raw } from 'drizzle-orm';

import { quotedList } from '@/db/catalogue';
import { type MigrationStep, sqlStep } from '@/db/migrations/steps';
import { FORMAT_STEPS, SCHEMA_VERSION } from '@/db/migrations/versions';
import type { Workspace } from '@/services/workspace';

const BREAK = ';--> statement-breakpoint\n';

export async function laterVersions({ db }: Workspace) {
  const added: string[] = [];
  const rebuilt: string[] = ['PRAGMA foreign_keys=OFF'];
  await db.read(async (sql) => {
    const parts = await sql.values<string[]>(
      raw`SELECT type, tbl_name, sql FROM sqlite_master WHERE sql IS NOT NULL`,
    );
    for (const [, table, definition] of parts.filter(([type]) => type === 'table')) {
      const names = await sql.values(raw`SELECT name FROM pragma_table_info(${table})`);
      const columns = quotedList(['later', ...names.map(String)]);
      added.push(`ALTER TABLE \`${table}\` ADD \`later\` text DEFAULT 'new' NOT NULL`);
      rebuilt.push(
        definition.replace(
          /^[^(]*\(/,
          `CREATE TABLE \`__new_${table}\` (\`later\` text DEFAULT 'new' NOT NULL,`,
        ),
        `INSERT INTO \`__new_${table}\`(${columns}) SELECT ${columns} FROM \`${table}\``,
        `DROP TABLE \`${table}\``,
        `ALTER TABLE \`__new_${table}\` RENAME TO \`${table}\``,
        ...parts
          .filter(([type, on]) => type === 'index' && on === table)
          .map(([, , index]) => index),
      );
    }
  });
  return {
    'an added column': sqlStep(added.join(BREAK)),
    'a rebuild of every table': sqlStep([...rebuilt, 'PRAGMA foreign_keys=ON'].join(BREAK)),
  };
}

/** Makes the app one version newer, until the test ends. */
export function releaseVersion(...steps: MigrationStep[]) {
  (FORMAT_STEPS as unknown[]).push(steps);
}

export function withdrawVersions() {
  (FORMAT_STEPS as unknown[]).length = SCHEMA_VERSION;
}

afterEach(withdrawVersions);
