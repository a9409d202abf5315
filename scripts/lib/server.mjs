import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

import { fail } from './shell.mjs';

/** Serves a browser build to this machine only. Port 0 takes any free one. */
export async function serveFolder(folder, port) {
  if (!existsSync(path.join(folder, 'index.html')))
    fail(`${folder} holds no build. Build it first.`);
  const serve = serveStatic(folder);
  const server = createServer((request, response) =>
    serve(request, response, () => response.writeHead(404).end()),
  ).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, origin: `http://127.0.0.1:${server.address().port}` };
}
