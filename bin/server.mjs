import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { HOST } from './address.mjs';

/** Serves the browser build on loopback. Resolves with the server and its URL. */
export function serveBuild(port, folder = fileURLToPath(new URL('../dist', import.meta.url))) {
  const files = sirv(folder, {
    etag: true,
    single: true,
  });
  const server = createServer(files);
  return new Promise((resolve, reject) => {
    server.on('error', reject);
    server.listen(port, HOST, () =>
      resolve({ server, url: `http://${HOST}:${server.address().port}/` }),
    );
  });
}
