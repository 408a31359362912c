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

/** Another site's page can send any other type without the browser asking first. */
function takeOnlyJson(app) {
  const parsers = {
    'application/json': app.getDefaultJsonParser('error', 'error'),
    '*': (request, text, done) =>
      done(new Refusal('invalid', 'Send Content-Type: application/json.')),
  };
  app.removeAllContentTypeParsers();
  for (const [type, parse] of Object.entries(parsers)) {
    // Many clients label a request that has no body.
    app.addContentTypeParser(
      type,
      {parseAs: 'string'},
      (request, text, done) =>
        text === '' ? done(null) : parse(request, text, done),
    );
  }
}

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
    if (refusal.status === 401) {
      reply.header('www-authenticate', 'Bearer');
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

  takeOnlyJson(app);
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
    // A phone that has left its network never answers a close.
    options: {maxPayload: MAX_SOCKET_MESSAGE_BYTES, closeTimeout: 2000},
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
