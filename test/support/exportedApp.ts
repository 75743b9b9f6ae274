import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import serve from 'serve-handler';

const SITE = {
  rewrites: [{ source: '**', destination: '/index.html' }],
  // A phone has the images in its bundle, and does not ask for one again on each screen.
  headers: [{ source: 'assets/**', headers: [{ key: 'Cache-Control', value: 'max-age=3600' }] }],
};

/** Serves what `npm run export:web` built, on a free local port. */
export async function serveExportedApp(folder = join(__dirname, '../../dev/dist')) {
  const server = createServer((request, response) =>
    serve(request, response, { ...SITE, public: folder }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
