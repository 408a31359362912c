/** A Fastify plugin that passes what the development app dials to the test carrier. */
export const dialRoute = carrier => async app => {
  app.post('/dev/dial', {schema: {hide: true}}, request =>
    fetch(new URL('/api/dial', carrier.url), {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(request.body),
    }),
  );
};
