import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {VERSION} from '../version.js';

export async function serveOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Saidso', version: VERSION},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
}
