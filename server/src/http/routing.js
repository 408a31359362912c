import {channel} from 'node:diagnostics_channel';
import {z} from 'zod';
import {endpoints, idField, Refusal, REFUSAL_CODES} from '#contract';

const refusalSchema = z.looseObject({
  code: z.enum(REFUSAL_CODES),
  message: z.string(),
});

const responses = channel('saidso:response');

function schemaOf(url, {summary, access, query, body, response, produces}) {
  const ids = [...url.matchAll(/:(\w+)/g)].map(([, name]) => [
    name,
    idField.toLowerCase(),
  ]);
  return {
    summary,
    security: access ? [] : [{bearer: []}],
    params: z.object(Object.fromEntries(ids)),
    ...(query && {querystring: query}),
    ...(body && {body}),
    response: {
      ...(response && {200: response}),
      ...(produces && {200: {content: {[produces]: {schema: z.file()}}}}),
      ...(!response && !produces && {204: z.undefined()}),
      '4xx': refusalSchema,
      '5xx': refusalSchema,
    },
  };
}

/**
 * Serves the contract's route table. A handler takes Fastify's request, with
 * `userId` and `deviceId` set, and returns the response's body.
 */
export function registerEndpoints(app, {handlers, authenticate}) {
  app.decorateRequest('userId', null);
  app.decorateRequest('deviceId', null);

  async function requireAccount(request) {
    const [, token] =
      /^Bearer +(\S+)$/i.exec(request.headers.authorization) ?? [];
    const identity = token && (await authenticate(token));
    if (!identity) {
      throw new Refusal('unauthorized');
    }
    request.userId = identity.userId;
    request.deviceId = identity.deviceId;
  }

  for (const [name, endpoint] of Object.entries(endpoints)) {
    const [method, url] = endpoint.route.split(' ');
    app.route({
      method,
      url,
      schema: {operationId: name, ...schemaOf(url, endpoint)},
      onRequest: endpoint.access ? [] : [requireAccount],
      onResponse: async (request, {statusCode, elapsedTime}) =>
        responses.publish({
          endpoint: name,
          status: statusCode,
          seconds: elapsedTime / 1000,
        }),
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const body = await handlers[name](request, reply);
        return endpoint.response || endpoint.produces
          ? body
          : reply.code(204).send();
      },
    });
  }
}
