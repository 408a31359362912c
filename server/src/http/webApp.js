import {sep} from 'node:path';
import staticFiles from '@fastify/static';

/** Serves the browser build. Its screens live under /app/, clear of the API's paths. */
export async function serveWebApp(app, folder) {
  await app.register(staticFiles, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const hasHashedName = path.startsWith(`${folder}${sep}assets${sep}`);
      reply.header(
        'cache-control',
        hasHashedName ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const url of ['/app', '/app/*']) {
    app.get(url, {schema: {hide: true}}, (request, reply) =>
      reply.sendFile('index.html'),
    );
  }
}
