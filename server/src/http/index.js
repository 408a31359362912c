import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import {Refusal, SOCKET_PATH} from '#contract';
import {serveAppLinks} from './appLinks.js';
import {refusalFor} from './errors.js';
import {serveOpenApi} from './openApi.js';
import {registerEndpoints} from './routing.js';
import {serveWebApp} from './webApp.js';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;

const contentSecurityPolicy = {
  directives: {
    // Downloaded recordings play from blobs.
    connectSrc: ["'self'", 'blob:'],
    mediaSrc: ["'self'", 'blob:'],
    fontSrc: ["'self'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    upgradeInsecureRequests: null,
  },
};

export async function createHttp({
  handlers,
  authenticate,
  onSocket,
  settings,
  log,
}) {
  function refuse(error, request, reply) {
    const refusal = refusalFor(error);
    if (refusal !== error && refusal.status >= 500) {
      log.error(
        {err: error, route: request.routeOptions.url},
        'A request failed',
      );
    }
    if (refusal.details.retryAfterSec) {
      reply.header('retry-after', refusal.details.retryAfterSec);
    }
    reply.code(refusal.status).type('application/json').send(refusal.toJSON());
  }

  // Fastify's own request log is off: it prints addresses, and so signed links.
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30000,
    trustProxy: settings.trustedProxies,
    forceCloseConnections: true,
    frameworkErrors: refuse,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  // Many clients label every request as JSON, also one that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) =>
      text === '' ? done(null) : parseJson(request, text, done),
  );

  app.setErrorHandler(refuse);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });

  await app.register(helmet, {contentSecurityPolicy});
  await app.register(rateLimit, {
    global: false,
    max: settings.requestsPerMinute,
    errorResponseBuilder: (request, {ttl}) =>
      new Refusal('rate_limited', undefined, {
        retryAfterSec: Math.ceil(ttl / 1000),
      }),
  });
  // As a hook of the whole server, it also counts requests that have no valid token.
  app.addHook('onRequest', app.rateLimit());
  await app.register(websocket, {
    options: {maxPayload: MAX_SOCKET_MESSAGE_BYTES},
  });
  await serveOpenApi(app);

  registerEndpoints(app, {handlers, authenticate});
  app.get(SOCKET_PATH, {websocket: true, schema: {hide: true}}, socket =>
    onSocket(socket),
  );
  serveAppLinks(app, settings);
  await serveWebApp(app, settings.webFolder);
  settings.httpPlugins?.forEach(plugin => app.register(plugin));
  return app;
}
