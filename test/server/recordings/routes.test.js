import {after} from 'node:test';
import {startTestServer} from '../../support/server.js';
import {testRoutes} from './routes/index.js';

const server = await startTestServer();
after(server.close);

testRoutes(server);
