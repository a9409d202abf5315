import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';

it('has the committed SQL that Drizzle writes for the schema', () => {
  // drizzle-kit reads earlier snapshots only from a relative path.
  mkdirSync('.expo', { recursive: true });
  const out = mkdtempSync('.expo/schema-');
  try {
    cpSync('src/db/migrations/meta', `${out}/meta`, { recursive: true });
    const command = `generate --dialect sqlite --casing snake_case --schema src/db/schema/index.ts --out ${out}`;
    const answer = execFileSync(process.execPath, [
      'node_modules/drizzle-kit/bin.cjs',
      ...command.split(' '),
    ]);
    expect(String(answer)).toContain('No schema changes');
  } finally {
    rmSync(out, { recursive: true });
  }
});
