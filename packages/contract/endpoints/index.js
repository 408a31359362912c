import {z} from 'zod';
import {accountEndpoints} from './accounts.js';
import {billingEndpoints} from './billing.js';
import {callEndpoints} from './calls.js';
import {lineEndpoints} from './lines.js';
import {noticeEndpoints} from './notices.js';
import {recordingEndpoints} from './recordings.js';
import {tagEndpoints} from './tags.js';

/**
 * Every HTTP route, by name. The server registers this table and the app
 * calls through it.
 *
 * - `access` is 'account' (a bearer token) unless it says 'public' or 'link'
 *   (a signed link).
 * - Path parameters are ids. With no `response` the answer is 204.
 * - `produces` is the media type of an answer that is not JSON.
 */
export const endpoints = {
  readHealth: {
    route: 'GET /health',
    summary: 'Tell whether the server and its speech model are up',
    access: 'public',
    response: z.object({
      speech: z.enum(['loading', 'ready', 'unavailable']),
      speechProgress: z.number().min(0).max(1).optional(),
    }),
  },
  ...accountEndpoints,
  ...lineEndpoints,
  ...callEndpoints,
  ...noticeEndpoints,
  ...recordingEndpoints,
  ...tagEndpoints,
  ...billingEndpoints,
};
