// Usage: node scripts/serve.mjs <folder> <port>. Serves a browser build to this machine only.
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

import { fail } from './lib/shell.mjs';

const [folder, port] = process.argv.slice(2);
if (!existsSync(path.join(folder, 'index.html'))) fail(`${folder} holds no build. Build it first.`);

const serve = serveStatic(folder);
createServer((request, response) =>
  serve(request, response, () => response.writeHead(404).end()),
).listen(Number(port), '127.0.0.1', () => console.log(`Serving on http://127.0.0.1:${port}`));
