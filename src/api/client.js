import axios from 'axios';
import Config from 'react-native-config';
import {endpoints, Refusal} from '#contract';

const TIMEOUT_MS = 10000;
const GATEWAY_STATUSES = [502, 503, 504];

// For debug builds. A release build refuses to compile without an address.
const LOCAL_SERVER = 'http://127.0.0.1:8080';

export const serverUrl = (Config.SAIDSO_SERVER_URL || LOCAL_SERVER).replace(
  /\/+$/,
  '',
);

const http = axios.create({baseURL: serverUrl, timeout: TIMEOUT_MS});
let runtime;

export function attachClient({token, onUnauthorized, onUnreachable}) {
  runtime = {token, onUnauthorized, onUnreachable};
}

const unreadable = () =>
  new Refusal(
    'internal',
    'Saidso could not read the server’s answer. Try again, or update the app.',
  );

function refusalFrom(response) {
  const {code, message, ...details} = response?.data?.code ? response.data : {};
  if (code && message) {
    return new Refusal(code, message, details);
  }
  if (response && !GATEWAY_STATUSES.includes(response.status)) {
    return unreadable();
  }
  return new Refusal('offline', 'No connection');
}

/** Calls one of the contract's endpoints by name. Rejects with a Refusal. */
export async function request(name, {params, query, body, ...options} = {}) {
  const {route, response: schema} = endpoints[name];
  const [method, path] = route.split(' ');
  const token = runtime.token();

  const {data} = await http
    .request({
      method,
      url: path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key])),
      params: query,
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // Left alone, axios labels a POST with no body as a form.
        'Content-Type': body ? 'application/json' : false,
      },
      ...options,
    })
    .catch(error => {
      if (axios.isCancel(error)) {
        throw error;
      }
      // A late answer to an earlier session must not end this one.
      if (
        error.response?.status === 401 &&
        token &&
        token === runtime.token()
      ) {
        runtime.onUnauthorized();
      }
      const refusal = refusalFrom(error.response);
      if (refusal.code === 'offline' && name !== 'readHealth') {
        runtime.onUnreachable();
      }
      throw refusal;
    });

  const parsed = schema?.safeParse(data);
  if (parsed?.error) {
    throw unreadable();
  }
  return parsed?.data;
}
