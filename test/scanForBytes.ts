import { Buffer } from 'node:buffer';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

/** The files under `folder` that contain the bytes, or the text as UTF-8 or UTF-16. */
export function scanForBytes(folder: string, wanted: string | Uint8Array) {
  const forms =
    typeof wanted === 'string'
      ? [Buffer.from(wanted, 'utf8'), Buffer.from(wanted, 'utf16le')]
      : [Buffer.from(wanted)];
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => {
      const content = readFileSync(path);
      return forms.some((form) => content.includes(form));
    })
    .map((path) => relative(folder, path));
}
