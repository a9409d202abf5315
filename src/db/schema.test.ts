import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

it('has the committed SQL that Drizzle writes for the schema', () => {
  const out = mkdtempSync(join(tmpdir(), 'mileage-schema-'));
  try {
    const options =
      '--dialect sqlite --casing snake_case --name tables --schema src/db/schema/index.ts';
    execFileSync(process.execPath, [
      'node_modules/drizzle-kit/bin.cjs',
      'generate',
      ...options.split(' '),
      '--out',
      out,
    ]);
    const tablesIn = (folder: string) => readFileSync(join(folder, '0000_tables.sql'), 'utf8');
    expect(tablesIn('src/db/migrations')).toBe(tablesIn(out));
  } finally {
    rmSync(out, { recursive: true });
  }
});
