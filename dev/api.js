import assert from 'node:assert/strict';

/** `api('POST /tags', {name})` resolves with `{status, body}`; `api.ok(…)` with the body of a success. */
export function apiClient(url, token) {
  async function api(route, body) {
    const [method, path] = route.split(' ');
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    return {
      status: response.status,
      body: response.status === 204 ? null : await response.json(),
    };
  }

  api.ok = async (route, body) => {
    const response = await api(route, body);
    assert.ok(
      response.status < 300,
      `${route} answered ${JSON.stringify(response)}`,
    );
    return response.body;
  };
  return api;
}

/** Signs in as a person does. `lastTextTo` reads their phone. */
export async function signInByText({url, phoneE164, lastTextTo, ...device}) {
  const api = apiClient(url);
  await api.ok('POST /auth/code', {phoneE164});
  const [code] = /\b\d{6}\b/.exec(await lastTextTo(phoneE164));
  const account = await api.ok('POST /auth/verify', {
    phoneE164,
    code,
    ...device,
  });
  return {...account, api: apiClient(url, account.token)};
}
